import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {useLocale} from '../../contexts/LocaleContext';
import {formatDuration} from '../../i18n/textFormat';

/** Explains why a recording of `durationSec` ended early. */
export function ShortenedReadingOffer({durationSec}: {durationSec: number}) {
  const {t} = useLocale();
  return (
    <CenteredContent>
      <StatusCard
        icon="access-point-off"
        title={t('measure.interruptedTitle')}
        message={t('measure.interruptedMessage', {
          duration: formatDuration(durationSec),
        })}
      />
    </CenteredContent>
  );
}
