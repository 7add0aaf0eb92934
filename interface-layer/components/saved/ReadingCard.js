/**
 * @file The row of a saved reading: a tap opens it and a swipe deletes it.
 */

import {useTranslation} from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import useUndoableDelete from '../../hooks/useUndoableDelete';
import {useProfiles} from '../../providers/ProfilesProvider';
import {COLORS, DISC_COLORS} from '../../utils/constants';
import {formatReadingTitle} from '../../utils/readingText';
import LineIcon from '../LineIcon';
import ListRow from '../ListRow';
import RaisedDisc from '../RaisedDisc';
import ReadingModal from './ReadingModal';
import SwipeToDelete from './SwipeToDelete';

const KIND_APPEARANCE = {
    horoscope: {icon: 'star', colors: DISC_COLORS.gold},
    ethiopian: {icon: 'calendar', colors: DISC_COLORS.mint},
    numerology: {icon: 'hash', colors: DISC_COLORS.sky},
    match: {icon: 'heart', colors: DISC_COLORS.rose},
    chinese: {icon: 'yinYang', colors: DISC_COLORS.ember},
};

/** Returns the name of the profile that `reading` is about, if its title does not have one. */
const findSubjectName = ({profileId, payload}, profiles) => {
    const profile = profiles.find(({id}) => id === profileId);
    const isOwnForecast = payload.type === 'forecast' && payload.sign === profile?.sunSign;
    const isOwnAnimal = payload.type === 'chinese' && payload.birthDate === profile?.birthDate;

    return isOwnForecast || isOwnAnimal ? profile.displayName : null;
};

const ReadingCard = ({reading}) => {
    const {i18n} = useTranslation();
    const deleteWithUndo = useUndoableDelete();
    const snapshot = useDisclosure();
    const {profiles} = useProfiles();
    const subtitleLines = [
        formatReadingTitle(i18n.language, reading.payload),
        profiles.length > 1 && findSubjectName(reading, profiles),
    ];

    const handleDelete = () => {
        snapshot.close();
        return deleteWithUndo(reading);
    };

    return (
        <>
            <SwipeToDelete onPress={snapshot.open} onDelete={handleDelete}>
                <ListRow
                    leading={<RaisedDisc size={40} {...KIND_APPEARANCE[reading.kind]} />}
                    title={reading.label}
                    subtitle={subtitleLines.filter(Boolean).join('\n')}
                    trailing={<LineIcon name="chevronRight" color={COLORS.soft} size={16} />}
                />
            </SwipeToDelete>
            {snapshot.isOpen && (
                <ReadingModal reading={reading} onDelete={handleDelete} onClose={snapshot.close} />
            )}
        </>
    );
};

export default ReadingCard;
