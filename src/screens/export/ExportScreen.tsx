import {useCallback, useRef, useState} from 'react';
import type {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DateRangePicker} from '../../components/controls/DateRangePicker';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StatCard, StatRow} from '../../components/StatCard';
import {useLocale} from '../../contexts/LocaleContext';
import {
  EXPORT_FORMATS,
  type ExportFormat,
} from '../../domain/export/ExportData';
import type {DateRange} from '../../domain/time/localDate';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadExportPreview} from '../../tasks/queries/loadExportPreview';
import {ExportButton} from './ExportButton';
import {ReportChartCard} from './ReportChartCard';

export function ExportScreen() {
  const {t, formatNumber} = useLocale();
  const chartRef = useRef<View>(null);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const query = useRecordQuery(
    useCallback(
      store => loadExportPreview(store, format, selectedRange),
      [format, selectedRange],
    ),
  );

  return (
    <ScreenLayout
      title={t('export.title')}
      backButton="back"
      footer={
        query.status === 'loaded' && (
          <ExportButton preview={query.data} chartRef={chartRef} />
        )
      }>
      <Card title={t('export.format')}>
        <SegmentedControl
          label={t('export.format')}
          values={EXPORT_FORMATS}
          selectedValue={format}
          formatValue={value => t(`export.formats.${value}`)}
          onSelect={setFormat}
        />
        <AppText variant="label" color="textSecondary">
          {t(`export.hints.${format}`)}
        </AppText>
      </Card>
      <QueryView query={query}>
        {({range, readingCount, sessionCount, isExportable, chart}) => (
          <>
            <DateRangePicker range={range} onChange={setSelectedRange} />
            {isExportable ? (
              <StatRow>
                <StatCard
                  label={t('history.types.reading')}
                  value={formatNumber(readingCount)}
                />
                {format === 'pdf' && (
                  <StatCard
                    label={t('history.types.session')}
                    value={formatNumber(sessionCount)}
                  />
                )}
              </StatRow>
            ) : (
              <StatusCard
                icon="calendar-remove-outline"
                title={t('export.emptyRange')}
                message={t('export.emptyRangeHint')}
              />
            )}
            {chart && <ReportChartCard chart={chart} captureRef={chartRef} />}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
