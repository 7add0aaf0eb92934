/**
 * @file Renders content below the visible area in a second, low-priority pass.
 */

import {useDeferredValue} from 'react';

const DeferredContent = ({children}) => useDeferredValue(children, null);

export default DeferredContent;
