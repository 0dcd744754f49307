import type { Dictionary } from '../en';

export const catalog: Dictionary['catalog'] = {
  published: 'publicado',
  derived: 'derivado',
  unavailable: 'No se pudo cargar el catálogo incorporado.',
  deletionBlocked:
    'No se puede eliminar esta especie mientras haya árboles que la usen. Primero reemplácela en:',
  densityHint: (unit, meant) => `Parece estar en ${unit}. Si es así, escriba ${meant}.`,
  taperIncomplete: 'Escriba B1, B2 y B3, o ninguno de los tres.',
  taperNotAStem:
    'B1, B2 y B3 no describen un fuste. Revise el orden y los signos: B1 es cercano a 1 y B2 es negativo.',
};
