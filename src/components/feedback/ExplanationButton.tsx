import {useState} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {AppText} from '../AppText';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {LinkButton} from '../controls/LinkButton';
import {Dialog} from './Dialog';

type ExplainedTerm =
  | 'rmssd'
  | 'sdnn'
  | 'quality'
  | 'artefacts'
  | 'heartRate'
  | 'baseline'
  | 'swing';

type Props = {terms: readonly ExplainedTerm[]; isIconOnly?: boolean};

/** Opens a one-sentence explanation of each term. */
export function ExplanationButton({terms, isIconOnly}: Props) {
  const {t} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const Trigger = isIconOnly ? IconButton : LinkButton;
  return (
    <>
      <Trigger
        icon="information-outline"
        label={t('explanations.open')}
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
