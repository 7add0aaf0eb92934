/**
 * @file One profile in a single-choice list. With `onEdit`, it has an edit button.
 */

import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import styles from '../../styles/ProfileOptionStyles';
import ListRow from '../ListRow';
import PressableArea from '../PressableArea';
import RaisedDisc from '../RaisedDisc';
import RoundButton from '../RoundButton';
import Row from '../Row';
import SignDisc from '../SignDisc';

const ProfileOption = ({profile, isSelected, onSelect, onEdit}) => {
    const {t} = useTranslation();
    const {formatShortDate} = useDateFormat();

    return (
        <Row gap={0} style={[styles.option, isSelected && styles.selected]}>
            <PressableArea
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(profile.id)}
                style={styles.radio}>
                <ListRow
                    leading={
                        isSelected ? (
                            <RaisedDisc icon="check" size={36} />
                        ) : (
                            <SignDisc sign={profile.sunSign} size={36} />
                        )
                    }
                    title={profile.displayName}
                    subtitle={`${t(`signs.${profile.sunSign}`)} · ${formatShortDate(profile.birthDate)}`}
                />
            </PressableArea>
            {onEdit && (
                <RoundButton
                    label={t('profile.editNamed', {name: profile.displayName})}
                    icon="pencil"
                    onPress={() => onEdit(profile)}
                />
            )}
        </Row>
    );
};

export default ProfileOption;
