import type { Dictionary } from '../en';

export const location: Dictionary['location'] = {
  axes: {
    lat: 'Latitude',
    lon: 'Longitude',
  },
  problems: {
    unreadable: {
      lat: 'Escreva como -23,55052 ou 23° 33′ 02″ S.',
      lon: 'Escreva como -46,63331 ou 46° 38′ 00″ O.',
    },
    otherAxis: {
      lat: 'A latitude é N ou S. Isto parece a longitude.',
      lon: 'A longitude é L ou O. Isto parece a latitude.',
    },
    twoSides: 'O sinal e a letra indicam hemisférios diferentes. Deixe só um.',
    sixty: 'Minutos e segundos devem ser menores que 60.',
    outOfRange: {
      lat: 'Deve ficar entre -90 e 90 graus. UTM não é aceito.',
      lon: 'Deve ficar entre -180 e 180 graus. UTM não é aceito.',
    },
  },
};
