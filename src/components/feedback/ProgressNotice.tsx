import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/layoutTokens';
import {AppText} from '../AppText';
import {Row} from '../layout/Row';
import {Spinner} from './Spinner';

/** Names a pending operation in a screen's footer. */
export function ProgressNotice({message}: {message: string}) {
  return (
    <Row aria-live="polite" style={styles.notice}>
      <Spinner />
      <AppText variant="bodyBold">{message}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE},
});
