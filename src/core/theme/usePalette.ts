import { createContext, useContext } from 'react';

import { LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);
