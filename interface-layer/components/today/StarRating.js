/**
 * @file A rating from 1 to 5 as filled stars, with its spoken value.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Svg} from 'react-native-svg';
import {COLORS} from '../../utils/constants';
import IconPath from '../IconPath';

const STAR_INDEXES = [0, 1, 2, 3, 4];

const StarRating = ({rating, color}) => {
    const {t} = useTranslation();

    return (
        <View accessible role="img" aria-label={t('today.rating', {rating})}>
            <Svg width={90} height={18} viewBox="0 0 120 24">
                {STAR_INDEXES.map(index => (
                    <IconPath
                        key={index}
                        name="star"
                        color={index < rating ? color : COLORS.outline}
                        fill={index < rating ? color : 'none'}
                        transform={`translate(${24 * index + 1} 1) scale(0.9)`}
                    />
                ))}
            </Svg>
        </View>
    );
};

export default StarRating;
