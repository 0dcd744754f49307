import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const location: Dictionary['location'] = {
  axes: {
    lat: 'Latitude',
    lon: 'Longitude',
  },
  hints: {
    lat: 'Por exemplo, -23,55052 ou 23 33 02 S',
    lon: 'Por exemplo, -46,63331 ou 46 38 00 O (WGS 84)',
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
  none: 'Ainda sem posição',
  capture: 'Capturar GPS',
  type: 'Coordenadas',
  mapCentre: 'Centro do mapa',
  positionOf: (name) => `Posição: ${name}`,
  accept: 'Usar esta posição',
  saved: 'Posição salva',
  fixCount: (count, wanted) => `${count} de ${wanted} leituras`,
  searching: 'Procurando satélites…',
  holdStill: 'Mantenha o celular parado sobre o ponto.',
  fewFixes: (count) =>
    `Só ${n(count, 'leitura', 'leituras')} em 60 segundos. Use o que veio, ou cancele e tente com o céu mais aberto.`,
  acceptFixes: (count) => `Usar ${n(count, 'leitura', 'leituras')}`,
  accuracy: (amount) => `Precisão ${amount}`,
  moved: (distance) => `A ${distance} da posição salva`,
  poor: (limit) => `A precisão é pior que ${limit}.`,
  trouble: {
    denied:
      'O Stemtally não tem permissão para usar sua localização. Você pode dá-la nos ajustes do celular ou do navegador.',
    off: 'A localização está desligada neste aparelho.',
    noFix: 'Sem sinal de GPS em 60 segundos. Ele pode vir com o céu mais aberto.',
  },
  typeInstead: 'Enquanto isso, digite as coordenadas abaixo.',
  openSettings: 'Abrir ajustes',
  delete: 'Excluir posição',
  deleteTitle: 'Excluir esta posição?',
  deleteMessage: (name) => `${name} sai do mapa. As medições são mantidas.`,
  deleted: 'Posição excluída',
  point: {
    add: 'Adicionar ponto',
    newTitle: 'Novo ponto de campo',
    label: 'Rótulo',
    first: 'Ponto 1',
    delete: 'Excluir ponto',
    deleteMessage: 'Isto exclui o ponto e suas fotos.',
    deleted: 'Ponto excluído',
  },
};
