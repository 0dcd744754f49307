import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.pt;

export const map: Dictionary['map'] = {
  emptyTitle: 'Ainda não há nada no mapa',
  emptyText: 'Crie um projeto e as parcelas, pontos e fotos aparecem aqui.',
  nothingLocated:
    'Nada tem posição ainda. Capture o GPS em uma parcela ou árvore do censo, ou adicione um ponto.',
  chooseProject: 'Escolher projeto',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
  showAll: 'Ver tudo',
  findMe: 'Ir para minha posição',
  here: 'Minha posição',
  showOffline: 'Ver o mapa offline',
  showOnline: 'Ver o mapa online',
  scale: (distance) => `Escala: ${distance}`,
  legend: {
    measuredPlot: 'Medida',
    plannedPlot: 'Planejada',
    tree: 'Árvore',
    point: 'Ponto',
    photo: 'Foto',
  },
  plannedPlot: (code) => `Parcela ${code}, planejada`,
  measuredPlot: (code) => `Parcela ${code}, medida`,
  placeCount: (count) => n(count, 'local', 'locais'),
  photoCount: (count) => n(count, 'foto', 'fotos'),
  atThisSpot: 'Neste local',
  listedOnly: (count) =>
    `Estes são os ${count} primeiros. Aproxime o mapa ou procure os outros no projeto.`,
  area: {
    save: 'Salvar esta área',
    needsSource:
      'Para usar um mapa offline, informe primeiro o endereço de um servidor de blocos de mapa.',
    offer: (count, detail) =>
      `Isto baixa ${n(count, 'bloco', 'blocos')}, com detalhe de até ${detail} por pixel. Confira se o seu provedor de mapas permite.`,
    start: 'Baixar',
    progress: (done, all) => `Salvando o mapa: ${done} de ${all} blocos`,
    saved: 'Área salva para uso offline',
    savedSome: (done, all) =>
      `Foram salvos ${done} de ${all} blocos. O servidor não tem os outros.`,
  },
  trouble: {
    unreachable: 'Não foi possível acessar o servidor de blocos. Confira a conexão e o endereço.',
    refused: (status) =>
      `O servidor de blocos recusou (HTTP ${status}). Confira sua chave e os limites dela.`,
    notATile: 'A resposta do servidor não é um bloco PNG, JPEG ou WebP.',
    noTiles: 'O servidor não tem blocos desta área. Confira o endereço.',
    full: (megabytes) => `Os mapas salvos já ocupam ${megabytes} MB. Limpe-os primeiro em Ajustes.`,
  },
  source: {
    title: 'Servidor de blocos',
    none: 'Nenhum',
    enter: 'Informar um endereço',
    about:
      'Offline e no computador, o mapa base vem de um servidor de blocos (tiles XYZ) que você escolhe. Sem ele, o mapa mostra uma grade.',
    address: 'Endereço',
    addressHint: 'Por exemplo, https://example.org/{z}/{x}/{y}.png',
    attribution: 'Atribuição',
    attributionHint: 'O crédito que o provedor pede. Ele aparece no mapa.',
    needsHttps: 'Digite um endereço que comece com https:// e não tenha espaços.',
    needsNumbers: 'O endereço deve conter {z}, {x} e {y}.',
    unfilled: (part) => `Troque ${part} pelo valor.`,
    unchecked: 'O endereço não funcionou',
    keepAnyway: 'Usar mesmo assim',
    changeTitle: 'Trocar o servidor de blocos?',
    change: 'Trocar e excluir blocos',
  },
  cache: {
    title: 'Mapas salvos',
    count: (count) => n(count, 'bloco', 'blocos'),
    clear: 'Limpar mapas salvos',
    clearTitle: 'Limpar os mapas salvos?',
    clearMessage: (count) =>
      `Isto exclui ${n(count, 'bloco', 'blocos')} de mapa deste aparelho. Parcelas, pontos e fotos são mantidos.`,
    cleared: 'Mapas salvos excluídos',
  },
};
