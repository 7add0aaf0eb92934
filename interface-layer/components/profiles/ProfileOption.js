/**
 * @file One profile in a single-choice list.
 */

import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import styles from '../../styles/ProfileOptionStyles';
import {COLORS} from '../../utils/constants';
import LineIcon from '../LineIcon';
import ListRow from '../ListRow';
import PressableArea from '../PressableArea';
import SignDisc from '../SignDisc';

const ProfileOption = ({profile, isSelected, onPress}) => {
    const {t} = useTranslation();
    const {formatShortDate} = useDateFormat();

    return (
        <PressableArea
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selected]}>
            <ListRow
                leading={<SignDisc sign={profile.sunSign} size={36} />}
                title={profile.displayName}
                subtitle={`${t(`signs.${profile.sunSign}`)} · ${formatShortDate(profile.birthDate)}`}
                trailing={isSelected && <LineIcon name="check" color={COLORS.gold} />}
            />
        </PressableArea>
    );
};

export default ProfileOption;
