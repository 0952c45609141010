import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DateLineChart} from '../../components/charts/DateLineChart';
import {Button} from '../../components/controls/Button';
import {DateRangePicker} from '../../components/controls/DateRangePicker';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {QueryView} from '../../components/feedback/QueryView';
import {StatusCard} from '../../components/feedback/StatusCard';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StatCard, StatRow} from '../../components/StatCard';
import {useLocale} from '../../contexts/LocaleContext';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  hasExportableRecords,
} from '../../domain/export/ExportData';
import type {DateRange} from '../../domain/time/localDate';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadExportData} from '../../tasks/export/loadExportData';
import {LIGHT_COLORS} from '../../theme/colors';
import {useFileExport} from './useFileExport';

export function ExportScreen() {
  const {t, formatNumber} = useLocale();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const query = useRecordQuery(
    useCallback(store => loadExportData(store, selectedRange), [selectedRange]),
  );
  const exportableData =
    query.status === 'loaded' && hasExportableRecords(query.data, format)
      ? query.data
      : null;
  const {chart, chartRef, exportAction} = useFileExport(exportableData, format);
  const isPending = exportAction.status === 'pending';

  return (
    <ScreenLayout
      title={t('export.title')}
      backButton="back"
      footer={
        exportAction.status === 'failed' && exportableData ? (
          <ErrorNotice
            message={t('export.failed')}
            onRetry={exportAction.retry}
          />
        ) : (
          <Button
            label={
              isPending
                ? t('export.preparing')
                : t('export.action', {format: t(`export.formats.${format}`)})
            }
            icon="export-variant"
            isBusy={isPending}
            isDisabled={!exportableData}
            onPress={exportAction.run}
          />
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
        {({range, readings, sessions}) => (
          <>
            <DateRangePicker range={range} onChange={setSelectedRange} />
            {exportableData ? (
              <StatRow>
                <StatCard
                  label={t('history.types.reading')}
                  value={formatNumber(readings.length)}
                />
                {format === 'pdf' && (
                  <StatCard
                    label={t('history.types.session')}
                    value={formatNumber(sessions.length)}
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
          </>
        )}
      </QueryView>
      {chart && (
        <Card title={chart.title}>
          <View ref={chartRef} collapsable={false} style={styles.chart}>
            <DateLineChart
              {...chart}
              formatValue={formatNumber}
              colors={LIGHT_COLORS}
            />
          </View>
        </Card>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  chart: {backgroundColor: LIGHT_COLORS.surface},
});
