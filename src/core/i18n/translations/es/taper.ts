import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const taper: Dictionary['taper'] = {
  title: 'Ahusamiento y trozas',
  starters: {
    sawlog: 'Aserrío',
    pulpwood: 'Pulpa',
  },
  points: 'Puntos medidos',
  pointCount: (count) => n(count, 'punto', 'puntos'),
  pointsNote: 'Con corteza, a alturas desde el suelo, en cualquier orden.',
  diameter: 'Diámetro',
  ofPoint: (what, number) => `${what} del punto ${number}`,
  ofNewPoint: (what) => `${what} del punto nuevo`,
  addPoint: 'Añadir punto',
  pointAt: (height) => `Punto a ${height}`,
  deletePointMessage: 'El perfil del fuste y las trozas se calcularán sin él.',
  pointDeleted: 'Punto eliminado',
  repeatedHeight: (height) => `Ya hay un punto a ${height}.`,
  aboveTree: (height) => `Supera la altura del árbol, ${height}.`,
  profile: 'Perfil del fuste',
  profiles: {
    measured: 'De los puntos medidos',
    species: 'Del modelo de ahusamiento de la especie',
    formFactor: 'Del factor de forma',
    bole: 'Del factor de forma del fuste comercial',
  },
  chart: 'Gráfico del fuste, sus puntos medidos y sus trozas',
  profileVolume: 'Volumen del perfil',
  treeVolume: 'Volumen del árbol',
  treeVolumeNote: 'Por factor de forma, como en Resultados',
  needsSize: 'El perfil y las trozas necesitan el diámetro y la altura del árbol.',
  estimatedHeight: (height) => `Su altura de ${height} es estimada.`,
  logs: 'Trozas',
  waste: 'Residuo',
  logDetail: (length, smallEnd) => `${length} de largo, diámetro menor ${smallEnd}`,
  wasteDetail: (height) => `El fuste por encima de ${height}`,
  logsNote: (stump) =>
    `Trozado desde un tocón de ${stump} en el orden de los productos, con volúmenes por Smalian.`,
  product: 'Producto',
  products: 'Productos',
  productCount: (count) => n(count, 'producto', 'productos'),
  byProduct: 'Volumen por producto',
  byProductNote:
    'Las trozas siguen el perfil de cada fuste y dejan el tocón, por lo que pueden no sumar el volumen por factor de forma.',
  cuttingOrder: 'Orden de trozado',
  cuttingOrderNote:
    'Cada fuste se troza en el primer producto mientras quepa, y luego en el siguiente. Los proyectos nuevos copian esta lista.',
  productDetail: (smallEnd, lengths) => `Diámetro menor desde ${smallEnd} · ${lengths}`,
  noProductsTitle: 'Sin productos',
  noProductsText: 'Añada las trozas que le compran para ver el volumen por producto.',
  addProduct: 'Añadir producto',
  deleteProduct: 'Eliminar producto',
  deleteProductMessage:
    'Los proyectos nuevos no lo tendrán. Los existentes lo conservan salvo que elija lo contrario.',
  productDeleted: 'Producto eliminado',
  moveUp: (name) => `Trozar ${name} antes`,
  moveDown: (name) => `Trozar ${name} después`,
  minSmallEnd: 'Diámetro menor mínimo',
  length: (number) => `Largo de troza ${number}`,
  addLength: 'Añadir otro largo',
  lengthHint: 'Opcional. Se corta primero el largo mayor que quepa.',
  differ: 'Este proyecto conserva sus productos, distintos de los de Ajustes.',
  takeNew: 'Usar los de Ajustes',
  takeNewMessage: 'Cambiarán las trozas y los volúmenes por producto del proyecto.',
};
