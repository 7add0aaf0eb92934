/**
 * @file The open or closed state of a dialog or an expandable section.
 */

import {useState} from 'react';

const useDisclosure = () => {
    const [isOpen, setIsOpen] = useState(false);

    return {
        isOpen,
        open: () => setIsOpen(true),
        close: () => setIsOpen(false),
        toggle: () => setIsOpen(current => !current),
    };
};

export default useDisclosure;
