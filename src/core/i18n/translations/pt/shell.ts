import type { Dictionary } from '../en';

export const shell: Dictionary['shell'] = {
  tabs: {
    projects: 'Projetos',
    map: 'Mapa',
    catalog: 'Catálogo',
    settings: 'Ajustes',
  },
  newerTitle: 'Atualize o Stemtally',
  newerText:
    'Seus inventários foram salvos por uma versão mais nova. Estão intactos e abrirão após a atualização.',
  migrationTitle: 'Não foi possível atualizar os dados',
  unopenedTitle: 'Não foi possível abrir os inventários',
  untouched: (reason) =>
    `${reason} Nada foi alterado. Não desinstale o aplicativo nem apague seus dados.`,
  crashTitle: 'Esta tela parou de funcionar',
  crashText: (reason) => `${reason} Tudo o que você registrou está salvo.`,
};
