/**
 * @file Previous and next buttons around a centred label. A null handler disables its button.
 */

import Column from './Column';
import RoundButton from './RoundButton';
import Row from './Row';

const Stepper = ({previousLabel, nextLabel, onPrevious, onNext, children}) => (
    <Row gap={0}>
        <RoundButton
            label={previousLabel}
            icon="chevronLeft"
            disabled={!onPrevious}
            onPress={onPrevious}
        />
        <Column fill>{children}</Column>
        <RoundButton label={nextLabel} icon="chevronRight" disabled={!onNext} onPress={onNext} />
    </Row>
);

export default Stepper;
