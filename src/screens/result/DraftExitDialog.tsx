import {Button} from '../../components/controls/Button';
import {Dialog} from '../../components/feedback/Dialog';
import {useLocale} from '../../contexts/LocaleContext';
import type {DraftDecision} from '../../tasks/records/DraftEditor';

type Props = {
  onDecide: (decision: DraftDecision) => void;
  /** Offered after a failed write, when neither decision may be storable. */
  onLeave: (() => void) | null;
  onCancel: () => void;
};

export function DraftExitDialog({onDecide, onLeave, onCancel}: Props) {
  const {t} = useLocale();
  return (
    <Dialog
      title={t('result.exitTitle')}
      message={t(onLeave ? 'errors.unsavedMessage' : 'result.exitMessage')}
      onDismiss={onCancel}>
      <Button
        label={t('result.saveReading')}
        onPress={() => onDecide('save')}
      />
      <Button
        label={t('result.discardReading')}
        variant="destructive"
        onPress={() => onDecide('discard')}
      />
      {onLeave && (
        <Button
          label={t('errors.leave')}
          variant="destructive"
          onPress={onLeave}
        />
      )}
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </Dialog>
  );
}
