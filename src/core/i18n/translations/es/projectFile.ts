import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const projectFile: Dictionary['projectFile'] = {
  title: 'Archivo de proyecto',
  about: 'Todo el proyecto, para continuarlo en la computadora o en otro teléfono.',
  includePhotos: 'Incluir fotos',
  export: 'Exportar archivo de proyecto',
  notOnDevice: (count) =>
    `Este dispositivo no tiene la imagen de ${n(count, 'foto', 'fotos')}, así que el archivo tampoco.`,
  chooseTitle: 'Continúe desde otro dispositivo',
  chooseText:
    'Elija un archivo .stemtally, creado en la pestaña Exportar de un proyecto, en un teléfono o en la computadora.',
  choose: 'Elegir archivo',
  imported: 'Proyecto importado',
  withoutPictures: (count) =>
    `El archivo no traía la imagen de ${n(count, 'foto', 'fotos')}. Todo lo demás está aquí.`,
  existsTitle: 'Este proyecto ya está en este dispositivo',
  existsText:
    'Reemplazar descarta la versión de este dispositivo. Conservar ambos añade la del archivo como una copia aparte.',
  onDevice: 'En este dispositivo',
  inFile: 'En el archivo',
  editedLater: 'Edición más reciente',
  replace: 'Reemplazar',
  keepBoth: 'Conservar ambos',
  loseWorkTitle: '¿Reemplazar la versión de este dispositivo?',
  losesEdits:
    'Lo que se haya cambiado o fotografiado aquí y no esté en el archivo se perderá para siempre.',
  losesTrees: (count) =>
    `El archivo no trae, o trae con valores más antiguos, ${n(count, 'árbol', 'árboles')} de este dispositivo. Ese trabajo se perderá para siempre.`,
  copyOf: (name) => `${name} (copia)`,
  steps: {
    reading: 'Leyendo el archivo…',
    writing: 'Empaquetando los registros…',
    photo: (number, total) => `Foto ${number} de ${total}`,
    saving: 'Guardando el proyecto…',
  },
  problems: {
    foreign: 'Este no es un archivo de proyecto de Stemtally.',
    damaged: 'El archivo está incompleto o dañado. Cópielo o expórtelo de nuevo.',
    notJson: 'Los registros del proyecto están dañados: no son JSON válido en UTF-8.',
    locked:
      'El archivo se volvió a comprimir con contraseña o con un método poco común. Úselo tal como lo exportó Stemtally.',
    wrapped:
      'Este zip contiene un archivo de proyecto. Descomprímalo y abra el archivo .stemtally.',
    several: 'El archivo contiene más de un proyecto. Abra un archivo de proyecto a la vez.',
    newerVersion: (version) =>
      `Este proyecto se guardó con un Stemtally más nuevo (formato ${version}). Actualice la aplicación para abrirlo.`,
    unsafePath: (path) => `El archivo tiene una entrada que apunta fuera de su carpeta: «${path}».`,
    fileTooLarge: (gigabytes) =>
      `Un archivo de proyecto puede ocupar ${gigabytes} GB como máximo. Expórtelo sin las fotos.`,
    photoTooLarge: (megabytes) => `Una foto supera el límite de ${megabytes} MB.`,
    recordsTooLarge: (megabytes) =>
      `Los registros del proyecto superan el límite de ${megabytes} MB.`,
    tooManyTrees: (count) => `El proyecto supera el límite de ${n(count, 'árbol', 'árboles')}.`,
    tooManyPhotos: (count) => `El proyecto supera el límite de ${n(count, 'foto', 'fotos')}.`,
    missingValue: (path) => `Falta un valor: ${path}.`,
    invalidValue: (path, value) => `Un valor no es válido: ${path} es «${value}».`,
    tooLow: (path, value, bound) =>
      `Un valor está fuera de rango: ${path} es ${value} y el mínimo es ${bound}.`,
    tooHigh: (path, value, bound) =>
      `Un valor está fuera de rango: ${path} es ${value} y el máximo es ${bound}.`,
    repeated: (path, value) => `Un registro aparece dos veces: ${path} repite «${value}».`,
    brokenReference: (path, value) =>
      `Hay una referencia rota: ${path} es «${value}» y ese registro no está donde debería.`,
    areas: (reason) => `Las superficies del proyecto no cuadran. ${reason}`,
    idTaken: (name) =>
      `Algunos de sus registros tienen identificadores de otro proyecto de este dispositivo, «${name}».`,
  },
};
