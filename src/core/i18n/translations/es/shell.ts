import type { Dictionary } from '../en';

export const shell: Dictionary['shell'] = {
  tabs: {
    projects: 'Proyectos',
    map: 'Mapa',
    catalog: 'Catálogo',
    settings: 'Ajustes',
  },
  newerTitle: 'Actualice Stemtally',
  newerText:
    'Sus inventarios se guardaron con una versión más reciente. Están intactos y se abrirán al actualizar.',
  migrationTitle: 'No se pudieron actualizar los datos',
  unopenedTitle: 'No se pudieron abrir los inventarios',
  untouched: (reason) =>
    `${reason} No se cambió nada. No desinstale la aplicación ni borre sus datos.`,
  crashTitle: 'Esta pantalla dejó de funcionar',
  crashText: (reason) => `${reason} Todo lo registrado está guardado.`,
};
