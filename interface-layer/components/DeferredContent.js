/**
 * @file Renders content that starts below the visible area in a second, low-priority pass.
 */

import {useDeferredValue} from 'react';

const DeferredContent = ({children}) => useDeferredValue(true, false) && children;

export default DeferredContent;
