/**
 * @file The traditional star, found by birth sign or by name.
 */

import {useTranslation} from 'react-i18next';
import SectionSwitcher from '../SectionSwitcher';
import BirthStarSection from './BirthStarSection';
import NameStarSection from './NameStarSection';

const METHODS = {birth: BirthStarSection, name: NameStarSection};

const StarSection = () => {
    const {t} = useTranslation();

    return (
        <SectionSwitcher
            label={t('star.method')}
            sections={METHODS}
            getSectionLabel={id => t(`star.methods.${id}`)}
        />
    );
};

export default StarSection;
