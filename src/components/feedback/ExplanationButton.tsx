import {useState} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {AppText} from '../AppText';
import {Button} from '../controls/Button';
import {LinkButton} from '../controls/LinkButton';
import {Dialog} from './Dialog';

type ExplainedTerm =
  | 'lights'
  | 'rmssd'
  | 'sdnn'
  | 'quality'
  | 'artefacts'
  | 'heartRate'
  | 'baseline'
  | 'swing';

type Props = {terms: readonly ExplainedTerm[]; label?: string};

/** Opens a one-sentence explanation of each term. */
export function ExplanationButton({terms, label}: Props) {
  const {t} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <LinkButton
        icon="information-outline"
        label={label ?? t('explanations.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('explanations.open')} onDismiss={closeDialog}>
          {terms.map(term => (
            <View key={term} accessible>
              <AppText variant="bodyBold">
                {t(`explanations.${term}.title`)}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {t(`explanations.${term}.text`)}
              </AppText>
            </View>
          ))}
          <Button label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
