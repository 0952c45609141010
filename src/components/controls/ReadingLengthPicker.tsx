import {useLocale} from '../../contexts/LocaleContext';
import {
  READING_LENGTHS_SEC,
  type ReadingLengthSec,
} from '../../domain/records/Reading';
import {Card} from '../layout/Card';
import {SegmentedControl} from './SegmentedControl';

type Props = {
  label: string;
  lengthSec: ReadingLengthSec;
  onChange: (lengthSec: ReadingLengthSec) => void;
};

export function ReadingLengthPicker({label, lengthSec, onChange}: Props) {
  const {formatMinutes} = useLocale();
  return (
    <Card title={label}>
      <SegmentedControl
        label={label}
        values={READING_LENGTHS_SEC}
        selectedValue={lengthSec}
        formatValue={valueSec => formatMinutes(valueSec / 60)}
        onSelect={onChange}
      />
    </Card>
  );
}
