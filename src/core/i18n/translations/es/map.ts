import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const map: Dictionary['map'] = {
  emptyTitle: 'Aún no hay nada en el mapa',
  emptyText: 'Cree un proyecto y aquí verá sus parcelas, puntos y fotos.',
  nothingLocated:
    'Aún nada tiene posición. Capture el GPS en una parcela o un árbol del censo, o añada un punto.',
  chooseProject: 'Elegir proyecto',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  showAll: 'Ver todo',
  findMe: 'Ir a mi posición',
  here: 'Mi posición',
  showOffline: 'Ver el mapa sin conexión',
  showOnline: 'Ver el mapa en línea',
  scale: (distance) => `Escala: ${distance}`,
  legend: {
    measuredPlot: 'Medida',
    plannedPlot: 'Planificada',
    tree: 'Árbol',
    point: 'Punto',
    photo: 'Foto',
  },
  plannedPlot: (code) => `Parcela ${code}, planificada`,
  measuredPlot: (code) => `Parcela ${code}, medida`,
  placeCount: (count) => n(count, 'lugar', 'lugares'),
  photoCount: (count) => n(count, 'foto', 'fotos'),
  atThisSpot: 'En este lugar',
  listedOnly: (count) =>
    `Estos son los primeros ${count}. Acerque el mapa o busque los demás en el proyecto.`,
  area: {
    save: 'Guardar esta zona',
    needsSource:
      'Para usar un mapa sin conexión, escriba primero la dirección de un servidor de teselas.',
    offer: (count, detail) =>
      `Se descargarán ${n(count, 'tesela', 'teselas')}, con un detalle de hasta ${detail} por píxel. Compruebe que su proveedor de mapas lo permite.`,
    start: 'Descargar',
    progress: (done, all) => `Guardando el mapa: ${done} de ${all} teselas`,
    saved: 'Zona guardada para usar sin conexión',
    savedSome: (done, all) => `Se guardaron ${done} de ${all} teselas. El servidor no tiene más.`,
  },
  trouble: {
    unreachable:
      'No se pudo conectar con el servidor de teselas. Revise la conexión y la dirección.',
    refused: (status) =>
      `El servidor de teselas lo rechazó (HTTP ${status}). Revise su clave y sus límites.`,
    notATile: 'La respuesta del servidor no es una tesela PNG, JPEG o WebP.',
    noTiles: 'El servidor no tiene teselas de esta zona. Revise la dirección.',
    full: (megabytes) =>
      `Los mapas guardados ya ocupan ${megabytes} MB. Bórrelos primero en Ajustes.`,
  },
  source: {
    title: 'Servidor de teselas',
    none: 'Ninguno',
    enter: 'Escribir una dirección',
    about:
      'Sin conexión y en el escritorio, el mapa base viene de un servidor de teselas que usted elige. Sin él, el mapa muestra una cuadrícula.',
    address: 'Dirección',
    addressHint: 'Por ejemplo, https://example.org/{z}/{x}/{y}.png',
    attribution: 'Atribución',
    attributionHint: 'El crédito que pide el proveedor. Se muestra en el mapa.',
    needsHttps: 'Escriba una dirección que empiece por https:// y no tenga espacios.',
    needsNumbers: 'La dirección debe contener {z}, {x} e {y}.',
    unfilled: (part) => `Sustituya ${part} por su valor.`,
    unchecked: 'La dirección no funcionó',
    keepAnyway: 'Usarla de todos modos',
    changeTitle: '¿Cambiar el servidor de teselas?',
    change: 'Cambiar y eliminar teselas',
  },
  cache: {
    title: 'Mapas guardados',
    count: (count) => n(count, 'tesela', 'teselas'),
    clear: 'Borrar mapas guardados',
    clearTitle: '¿Borrar los mapas guardados?',
    clearMessage: (count) =>
      `Esto elimina ${n(count, 'tesela', 'teselas')} de este dispositivo. Las parcelas, puntos y fotos se conservan.`,
    cleared: 'Mapas guardados borrados',
  },
};
