import type { Dictionary } from '../en';

export const photos: Dictionary['photos'] = {
  title: 'Fotos',
  photo: 'Foto',
  take: 'Tomar foto',
  noPosition: 'Sin posición',
  noFix: 'Sin señal GPS',
  rough: 'Precisión baja',
  borrowed: {
    plot: 'Posición de la parcela',
    tree: 'Posición del árbol',
    point: 'Posición del punto',
  },
  denied: 'Las fotos necesitan acceso a la cámara.',
  grantAccess: 'Dar acceso',
  allowInBrowser:
    'El navegador bloquea la cámara en este sitio. Permítala en el icono junto a la dirección y reintente.',
  noCamera: 'No se encontró ninguna cámara, u otra aplicación la está usando.',
  missingTitle: 'La imagen no está en este dispositivo',
  missingText:
    'Respalde o exporte el proyecto en el dispositivo que la tomó y restáurelo o impórtelo aquí.',
  delete: 'Eliminar foto',
  deleteTitle: '¿Eliminar esta foto?',
  deleteMessage: (name, time) => `${name}, ${time}. No se puede deshacer.`,
  deleted: 'Foto eliminada',
};
