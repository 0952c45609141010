import type {PropsWithChildren} from 'react';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/Icon';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';

type Props = PropsWithChildren<{
  title: string;
  caption?: string;
  /** Describes `children` to a screen reader. */
  summary?: string;
  onPress: () => void;
}>;

/** A titled card that is one button. */
export function LinkCard({title, caption, summary, onPress, children}: Props) {
  return (
    <Touchable
      label={[title, caption, summary].filter(Boolean).join(', ')}
      onPress={onPress}>
      <Card>
        <Row isJustified>
          <AppText variant="bodyBold">{title}</AppText>
          <Row>
            <AppText variant="label" color="textSecondary">
              {caption}
            </AppText>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </Row>
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}
