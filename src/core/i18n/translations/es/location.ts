import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const location: Dictionary['location'] = {
  axes: {
    lat: 'Latitud',
    lon: 'Longitud',
  },
  hints: {
    lat: 'Por ejemplo, -23.55052 o 23 33 02 S',
    lon: 'Por ejemplo, -46.63331 o 46 38 00 O (WGS 84)',
  },
  problems: {
    unreadable: {
      lat: 'Escríbala como -23.55052 o 23° 33′ 02″ S.',
      lon: 'Escríbala como -46.63331 o 46° 38′ 00″ O.',
    },
    otherAxis: {
      lat: 'La latitud es N o S. Esto parece la longitud.',
      lon: 'La longitud es E u O. Esto parece la latitud.',
    },
    twoSides: 'El signo y la letra indican hemisferios distintos. Deje solo uno.',
    sixty: 'Los minutos y segundos deben ser menores que 60.',
    outOfRange: {
      lat: 'Debe estar entre -90 y 90 grados. No se acepta UTM.',
      lon: 'Debe estar entre -180 y 180 grados. No se acepta UTM.',
    },
  },
  none: 'Aún sin posición',
  capture: 'Capturar GPS',
  type: 'Coordenadas',
  mapCentre: 'Centro del mapa',
  positionOf: (name) => `Posición: ${name}`,
  accept: 'Usar esta posición',
  saved: 'Posición guardada',
  fixCount: (count, wanted) => `${count} de ${wanted} lecturas`,
  searching: 'Buscando satélites…',
  holdStill: 'Mantenga el teléfono quieto sobre el punto.',
  fewFixes: (count) =>
    `Solo ${n(count, 'lectura', 'lecturas')} en 60 segundos. Use lo obtenido, o cancele y pruebe con el cielo más despejado.`,
  acceptFixes: (count) => `Usar ${n(count, 'lectura', 'lecturas')}`,
  accuracy: (amount) => `Precisión ${amount}`,
  moved: (distance) => `A ${distance} de la posición guardada`,
  poor: (limit) => `La precisión es peor que ${limit}.`,
  trouble: {
    denied:
      'Stemtally no tiene permiso para usar su ubicación. Puede darlo en los ajustes del teléfono o del navegador.',
    off: 'La ubicación está desactivada en este dispositivo.',
    noFix: 'Sin señal GPS en 60 segundos. Puede llegar con el cielo más despejado.',
  },
  typeInstead: 'Mientras tanto, escriba las coordenadas abajo.',
  openSettings: 'Abrir ajustes',
  delete: 'Eliminar posición',
  deleteTitle: '¿Eliminar esta posición?',
  deleteMessage: (name) => `${name} sale del mapa. Sus mediciones se conservan.`,
  deleted: 'Posición eliminada',
  point: {
    add: 'Añadir punto',
    newTitle: 'Nuevo punto de campo',
    label: 'Etiqueta',
    first: 'Punto 1',
    delete: 'Eliminar punto',
    deleteMessage: 'Esto elimina el punto y sus fotos.',
    deleted: 'Punto eliminado',
  },
};
