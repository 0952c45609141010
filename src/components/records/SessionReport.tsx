import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {listTags} from '../../domain/records/Annotation';
import {getSessionKind} from '../../domain/records/Session';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import type {SessionDetail} from '../../tasks/queries/loadSessionDetail';
import {AppText} from '../AppText';
import {ListRow} from '../controls/ListRow';
import {ExplanationButton} from '../feedback/ExplanationButton';
import {StatCard, StatRow} from '../StatCard';
import {AnnotationEditor} from './AnnotationEditor';

function SessionMetrics({session, recentMeanSwingBpm}: SessionDetail) {
  const {t, formatBpm, formatDateTime, formatNumber, formatPace} = useLocale();
  // The first cycle never has a swing.
  const hasTwoCycles = session.durationSec * session.paceBpm >= 2 * 60;
  return (
    <>
      <View>
        <AppText role="heading" variant="heading" isCentered>
          {t(`sessionNames.${getSessionKind(session)}`)}
        </AppText>
        <AppText variant="label" color="textSecondary" isCentered>
          {joinDetails(
            formatDateTime(parseWallClockTime(session.startedAt)),
            session.mode !== 'resonance' && formatPace(session.paceBpm),
          )}
        </AppText>
      </View>
      <StatRow>
        <StatCard
          label={t('summary.duration')}
          value={formatDuration(session.durationSec)}
        />
        <StatCard
          label={t('summary.breaths')}
          value={formatNumber(session.breathCount)}
        />
        {session.meanSwingBpm !== null && (
          <StatCard
            label={t('summary.meanSwing')}
            value={formatBpm(session.meanSwingBpm)}
          />
        )}
      </StatRow>
      {session.sensorUsed && session.meanSwingBpm === null && (
        <AppText variant="label" color="textSecondary" isCentered>
          {t(
            hasTwoCycles
              ? 'summary.noSwing.poorSignal'
              : 'summary.noSwing.tooShort',
          )}
        </AppText>
      )}
      {recentMeanSwingBpm !== null && (
        <AppText variant="label" color="textSecondary" isCentered>
          {t('summary.recentSwing', {value: formatBpm(recentMeanSwingBpm)})}
        </AppText>
      )}
    </>
  );
}

function SessionAnnotation({session, annotation}: SessionDetail) {
  const {t} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  if (
    !isOpen &&
    (annotation.note !== '' || listTags(annotation.tags).length > 0)
  ) {
    setIsOpen(true);
  }
  return isOpen ? (
    <AnnotationEditor
      record={{recordType: 'session', recordId: session.id}}
      storedAnnotation={annotation}
    />
  ) : (
    <ListRow
      icon="tag-outline"
      title={t('summary.addAnnotation')}
      trailingIcon="chevron-down"
      onPress={() => setIsOpen(true)}
    />
  );
}

/** The metrics, tags and note of a stored session. `children` follows the metrics. */
export function SessionReport({
  detail,
  children,
}: PropsWithChildren<{detail: SessionDetail}>) {
  return (
    <>
      <SessionMetrics {...detail} />
      {children}
      <SessionAnnotation {...detail} />
      {detail.session.sensorUsed && <ExplanationButton terms={['swing']} />}
    </>
  );
}
