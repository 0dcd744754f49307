import type { Dictionary } from '../en';

export const location: Dictionary['location'] = {
  axes: {
    lat: 'Latitud',
    lon: 'Longitud',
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
};
