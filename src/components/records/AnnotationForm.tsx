import {View} from 'react-native';
import {useLocale} from '../../contexts/LocaleContext';
import {
  type Annotation,
  MAX_NOTE_LENGTH,
  toggleTag,
} from '../../domain/records/Annotation';
import {AppText} from '../AppText';
import {TextField} from '../controls/TextField';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {TagPicker} from './TagPicker';

type Props = {
  annotation: Annotation;
  onChange: (annotation: Annotation) => void;
};

export function AnnotationForm({annotation: {tags, note}, onChange}: Props) {
  const {t} = useLocale();
  const lengthKey = note.length < MAX_NOTE_LENGTH ? 'length' : 'limitReached';
  return (
    <Card title={t('tags.title')}>
      <View>
        <TagPicker
          selectedTags={tags}
          onPress={tag => onChange({note, tags: toggleTag(tags, tag)})}
        />
      </View>
      <Row isJustified>
        <AppText variant="label">{t('note.label')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`note.${lengthKey}`, {length: note.length, max: MAX_NOTE_LENGTH})}
        </AppText>
      </Row>
      <TextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        multiline
        value={note}
        // A stored note can exceed the limit, and the native field would truncate it.
        maxLength={Math.max(MAX_NOTE_LENGTH, note.length)}
        onChangeText={text => onChange({tags, note: text})}
      />
    </Card>
  );
}
