/**
 * @file A full page: the night sky behind a top bar and the content. Other props go to the top
 * bar.
 */

import {KeyboardAvoidingView, Platform, View} from 'react-native';
import styles from '../styles/PageFrameStyles';
import NightSky from './NightSky';
import PageTopBar from './PageTopBar';

/** Edge-to-edge Android does not resize the window for the keyboard, so the page pads itself. */
const KEYBOARD_BEHAVIOR = Platform.select({android: 'padding'});

const PageFrame = ({children, ...topBarProps}) => (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.page}>
        <NightSky />
        <PageTopBar {...topBarProps} />
        <View style={styles.page}>{children}</View>
    </KeyboardAvoidingView>
);

export default PageFrame;
