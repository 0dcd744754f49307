import type { Dictionary } from '../en';

export const desktop: Dictionary['desktop'] = {
  openElsewhere: {
    title: 'Stemtally está abierto en otro lugar',
    text: 'Está en otra pestaña o ventana. Continúe allí, o ciérrela y se abrirá aquí.',
  },
  unsupported: {
    title: 'Este navegador no puede guardar sus inventarios',
    text: 'Abra Stemtally en una dirección https, con un navegador actualizado que permita a los sitios guardar datos.',
  },
  updateReady: 'Hay una actualización lista para la próxima vez que abra Stemtally.',
  columns: {
    number: 'N.º',
    merchantable: 'Alt. com.',
    quality: 'Cal.',
    open: 'Abrir',
  },
  estimated: 'est.',
  keys: 'Las flechas y Tab mueven, Enter acepta, Esc descarta lo escrito. ≈ indica una estimación.',
};
