import {useState} from 'react';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrap} from '../../hooks/useStrap';
import {formatDuration} from '../../i18n/textFormat';

/** Explains why a recording of `durationSec` ended early. */
export function ShortenedReadingOffer({durationSec}: {durationSec: number}) {
  const {t} = useLocale();
  const [lossCause] = useState(useStrap().status);
  return (
    <CenteredContent>
      <StatusCard
        icon="access-point-off"
        title={t(
          lossCause === 'poweredOff'
            ? 'sensor.states.poweredOff.title'
            : 'measure.interruptedTitle',
        )}
        message={t('measure.interruptedMessage', {
          duration: formatDuration(durationSec),
        })}
      />
    </CenteredContent>
  );
}
