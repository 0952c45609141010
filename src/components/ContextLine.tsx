import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './layout/Row';

/** One line of secondary information, after an icon. */
export function ContextLine({icon, text}: {icon: IconName; text: string}) {
  return (
    <Row>
      <Icon name={icon} size={18} color="accent" />
      <AppText variant="label" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}
