import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {
  isScaleKind,
  type Tag,
  TAG_KINDS,
  TAG_VALUES,
  type Tags,
} from '../../domain/records/Annotation';
import {SPACING} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Chip, ChipGroup} from '../controls/Chip';
import {Row} from '../layout/Row';

type Props = {selectedTags: Tags; onPress: (tag: Tag) => void};

export function TagPicker({selectedTags, onPress}: Props) {
  const {t, formatTag} = useLocale();
  return TAG_KINDS.map(kind => (
    <View key={kind} style={styles.group}>
      <Row isJustified>
        <AppText>{t(`tags.kinds.${kind}`)}</AppText>
        {isScaleKind(kind) && (
          <AppText variant="caption" color="textSecondary">
            {t(`tags.scales.${kind}`)}
          </AppText>
        )}
      </Row>
      <ChipGroup>
        {TAG_VALUES[kind].map(value => (
          <Chip
            key={value}
            role="checkbox"
            text={t(`tags.values.${value}`)}
            label={formatTag({kind, value})}
            isSelected={selectedTags[kind] === value}
            onPress={() => onPress({kind, value})}
          />
        ))}
      </ChipGroup>
    </View>
  ));
}

const styles = StyleSheet.create({group: {gap: SPACING.xs}});
