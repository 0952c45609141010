import {useCallback} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {getSessionKind, type Session} from '../../domain/records/Session';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import {loadSessionDetail} from '../../tasks/queries/loadRecordDetail';
import {ExplanationButton} from '../feedback/ExplanationButton';
import {QueryView} from '../feedback/QueryView';
import {StatusCard} from '../feedback/StatusCard';
import {StatCard, StatRow} from '../StatCard';
import {AnnotationEditor} from './AnnotationEditor';

function SessionMetrics({session}: {session: Session}) {
  const {t, formatBpm, formatDateTime, formatNumber, formatPace} = useLocale();
  return (
    <>
      <StatusCard
        icon="weather-windy"
        title={t(`sessionNames.${getSessionKind(session)}`)}
        message={joinDetails(
          formatDateTime(parseWallClockTime(session.startedAt)),
          session.mode !== 'resonance' && formatPace(session.paceBpm),
        )}
      />
      <StatRow>
        <StatCard
          label={t('summary.duration')}
          value={formatDuration(session.durationSec)}
        />
        <StatCard
          label={t('summary.breaths')}
          value={formatNumber(session.breathCount)}
        />
        {session.sensorUsed && (
          <StatCard
            label={t('summary.meanSwing')}
            value={formatBpm(session.meanSwingBpm)}
          />
        )}
      </StatRow>
      {session.sensorUsed && <ExplanationButton terms={['swing']} />}
    </>
  );
}

/** The metrics, tags and note of a stored session. */
export function SessionReport({sessionId}: {sessionId: string}) {
  const query = useRecordQuery(
    useCallback(store => loadSessionDetail(store, sessionId), [sessionId]),
  );
  return (
    <QueryView query={query}>
      {detail =>
        detail && (
          <>
            <SessionMetrics session={detail.session} />
            <AnnotationEditor
              record={{recordType: 'session', recordId: sessionId}}
              storedAnnotation={detail.annotation}
            />
          </>
        )
      }
    </QueryView>
  );
}
