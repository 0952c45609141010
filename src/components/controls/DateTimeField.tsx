import {useState} from 'react';
import {useLocale} from '../../contexts/LocaleContext';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../layout/Row';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
};

export function DateTimeField({label, mode, value, onChange}: Props) {
  const {DateTimePicker} = useServices();
  const {t, locale, formatDate, formatTime} = useLocale();
  const {isDark} = useTheme();
  // Non-null while the picker is open; the picker needs a stable Date instance.
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  const valueText = mode === 'date' ? formatDate(value) : formatTime(value);

  function confirmValue(date: Date) {
    setInitialDate(null);
    onChange(date);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={() => setInitialDate(value)}>
        <Row isJustified>
          <AppText>{label}</AppText>
          <Row>
            <AppText variant="bodyBold" color="primary">
              {valueText}
            </AppText>
            <Icon
              name={mode === 'date' ? 'calendar' : 'clock-outline'}
              size={20}
              color="primary"
            />
          </Row>
        </Row>
      </Touchable>
      {initialDate && (
        <DateTimePicker
          mode={mode}
          initialDate={initialDate}
          locale={locale}
          isDark={isDark}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
