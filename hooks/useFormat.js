import { useContext } from 'react';
import { FormatContext } from '../context/LanguageProvider';

export const useFormat = () => useContext(FormatContext);
