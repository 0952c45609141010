import {useLocale} from '../../contexts/LocaleContext';
import {
  type Annotation,
  getNoteLength,
  MAX_NOTE_LENGTH,
  toggleTag,
  truncateNote,
} from '../../domain/records/Annotation';
import {AppText} from '../AppText';
import {TextField} from '../controls/TextField';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {TagPicker} from './TagPicker';

// `TextInput` counts UTF-16 units. Its limit shortens an insertion instead of the
// note's end; the extra unit admits a surrogate pair as the last character.
function getMaxInputLength(note: string): number {
  const remainingLength = MAX_NOTE_LENGTH - getNoteLength(note);
  return remainingLength > 0 ? note.length + remainingLength + 1 : note.length;
}

type Props = {
  annotation: Annotation;
  onChange: (annotation: Annotation) => void;
};

export function AnnotationForm({annotation: {tags, note}, onChange}: Props) {
  const {t} = useLocale();
  const length = getNoteLength(note);
  const lengthKey = length < MAX_NOTE_LENGTH ? 'length' : 'limitReached';
  return (
    <Card>
      <TagPicker
        selectedTags={tags}
        onPress={tag => onChange({note, tags: toggleTag(tags, tag)})}
      />
      <Row isJustified>
        <AppText>{t('note.label')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`note.${lengthKey}`, {length, max: MAX_NOTE_LENGTH})}
        </AppText>
      </Row>
      <TextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        multiline
        value={note}
        maxLength={getMaxInputLength(note)}
        onChangeText={text => onChange({tags, note: truncateNote(text)})}
      />
    </Card>
  );
}
