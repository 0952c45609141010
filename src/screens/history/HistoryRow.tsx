import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '../../components/controls/ListRow';
import {ReadinessShape} from '../../components/readiness/ReadinessShape';
import {useLocale} from '../../contexts/LocaleContext';
import {listTags} from '../../domain/records/Annotation';
import {isBaselineEligible} from '../../domain/records/Reading';
import {getSessionKind} from '../../domain/records/Session';
import {parseWallClockTime} from '../../domain/time/recordTime';
import type {ResonanceResult} from '../../domain/training/resonance';
import type {Localization} from '../../i18n/createLocalization';
import {formatDuration, joinDetails} from '../../i18n/textFormat';
import type {HistoryEntry} from '../../storage/historyRepository';

function describeSweep(
  result: ResonanceResult | null,
  {t, formatPace}: Localization,
): string {
  if (!result) {
    return t('resonance.notFinished');
  }
  return result.bestPaceBpm === null
    ? t('result.poorSignalShort')
    : `${t('resonance.best')} ${formatPace(result.bestPaceBpm)}`;
}

function HistoryRowView({
  entry: {recordType, record, tags, sweepResult},
}: {
  entry: HistoryEntry;
}) {
  const localization = useLocale();
  const {
    t,
    formatBpm,
    formatDateTime,
    formatExclusionReason,
    formatMs,
    formatTag,
  } = localization;
  const navigation = useNavigation();
  const annotationLabels = [
    ...listTags(tags).map(formatTag),
    record.note.trim() !== '' && t('note.label'),
  ];
  const commonProps = {
    isTinted: true,
    subtitle: formatDateTime(parseWallClockTime(record.startedAt)),
    onPress: () =>
      navigation.navigate('RecordDetail', {recordType, recordId: record.id}),
  };

  if (recordType === 'session') {
    return (
      <ListRow
        {...commonProps}
        icon="weather-windy"
        title={joinDetails(
          t(`sessionNames.${getSessionKind(record)}`),
          formatDuration(record.durationSec),
        )}
        detail={joinDetails(
          record.mode === 'resonance'
            ? describeSweep(sweepResult, localization)
            : record.meanSwingBpm !== null &&
                t('player.swing', {value: formatBpm(record.meanSwingBpm)}),
          ...annotationLabels,
        )}
      />
    );
  }

  const light =
    !isBaselineEligible(record) || record.readiness === 'none'
      ? null
      : record.readiness;
  return (
    <ListRow
      {...commonProps}
      icon="heart-pulse"
      title={t('history.readingTitle', {value: formatMs(record.rmssdMs)})}
      detailMarker={light && <ReadinessShape light={light} size={12} />}
      detail={joinDetails(
        light && t(`readiness.${light}.word`),
        formatExclusionReason(record),
        record.shortened && t('result.shortened'),
        ...annotationLabels,
      )}
    />
  );
}

export const HistoryRow = memo(HistoryRowView);
