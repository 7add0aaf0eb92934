/**
 * @file Sets the `language` in which its children are translated.
 */

import {I18nextProvider} from 'react-i18next';
import {getI18n} from '../locales/i18n';

const LanguageProvider = ({language, children}) => (
    <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>
);

export default LanguageProvider;
