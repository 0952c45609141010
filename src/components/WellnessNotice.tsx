import {useLocale} from '../contexts/LocaleContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Card} from './layout/Card';
import {Row} from './layout/Row';

const SECTIONS = [
  {key: 'wellness', icon: 'heart-pulse'},
  {key: 'safety', icon: 'alert-outline'},
  {key: 'privacy', icon: 'cellphone-lock'},
] as const;

export function WellnessNotice() {
  const {t} = useLocale();
  return SECTIONS.map(({key, icon}) => (
    <Card key={key}>
      <Row>
        <Icon name={icon} color="accent" />
        <AppText role="heading" variant="bodyBold">
          {t(`notice.${key}Title`)}
        </AppText>
      </Row>
      <AppText variant="label" color="textSecondary">
        {t(`notice.${key}`)}
      </AppText>
    </Card>
  ));
}
