/**
 * @file Shows one of `sections`, a map of id to component. Visited sections keep their state.
 */

import {useState} from 'react';
import {Keyboard} from 'react-native';
import styles from '../styles/SectionSwitcherStyles';
import {SIZES} from '../utils/constants';
import Column from './Column';
import SegmentedControl from './SegmentedControl';

const SectionSwitcher = ({label, sections, getSectionLabel}) => {
    const sectionIds = Object.keys(sections);
    const [activeId, setActiveId] = useState(sectionIds[0]);
    const [visitedIds, setVisitedIds] = useState([activeId]);

    const handleChange = id => {
        Keyboard.dismiss();
        setActiveId(id);
        setVisitedIds(current => [...new Set([...current, id])]);
    };

    const renderSection = id => {
        const Section = sections[id];

        return (
            <Column key={id} gap={SIZES.gap} style={id !== activeId && styles.hidden}>
                <Section />
            </Column>
        );
    };

    return (
        <>
            <SegmentedControl
                label={label}
                options={sectionIds}
                getOptionLabel={getSectionLabel}
                value={activeId}
                onChange={handleChange}
            />
            {visitedIds.map(renderSection)}
        </>
    );
};

export default SectionSwitcher;
