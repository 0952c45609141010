import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {useLocale} from '../../contexts/LocaleContext';
import {joinDetails} from '../../i18n/textFormat';
import {SPACING} from '../../theme/layoutTokens';

type Props = {
  name: string;
  libraries: readonly {name: string; attribution: string}[];
  paragraphs: readonly string[];
};

/** Expands to the libraries that use a license, followed by its text. */
export function LicenseCard({name, libraries, paragraphs}: Props) {
  const {t} = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const countText = t('about.libraryCount', {count: libraries.length});
  return (
    <Card isCompact>
      <Touchable
        label={joinDetails(name, countText)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <View style={styles.title}>
            <AppText variant="bodyBold">{name}</AppText>
            <AppText variant="label" color="textSecondary">
              {countText}
            </AppText>
          </View>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
          />
        </Row>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {libraries.map(library => (
            <View key={library.name} accessible>
              <AppText variant="labelBold">{library.name}</AppText>
              {library.attribution !== '' && (
                <AppText variant="caption" color="textSecondary">
                  {library.attribution}
                </AppText>
              )}
            </View>
          ))}
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} variant="caption">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1, paddingVertical: SPACING.sm},
  details: {gap: SPACING.sm, paddingBottom: SPACING.sm},
});
