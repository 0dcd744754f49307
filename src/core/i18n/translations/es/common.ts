import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const common: Dictionary['common'] = {
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  choose: 'Elegir…',
  clear: 'Borrar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  show: 'Ver',
  tryAgain: 'Reintentar',
  showMore: (count) => `Ver más (${n(count, 'fila restante', 'filas restantes')})`,
  deleteNamed: (name) => `¿Eliminar «${name}»?`,
  editNamed: (name) => `Editar ${name}`,
  removeNamed: (name) => `Quitar ${name}`,
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que escribió aquí no se ha guardado.',
  needsText: 'Complete este campo.',
  needsNumber: 'Escriba un número.',
  notANumber: 'Eso no es un número.',
  notWhole: 'Escriba un número entero.',
  outOfRange: (least, most) => `Debe estar entre ${least} y ${most}.`,
  ambiguousNumber: (large, small) => `Puede ser ${large} o ${small}. Escriba uno de los dos.`,
  tooLong: (count) => `Use como máximo ${n(count, 'carácter', 'caracteres')}.`,
  checkFields: 'Revise los campos marcados arriba.',
  notDone: 'No se pudo hacer',
  notRead: 'No se pudo leer',
  storageFull:
    'El almacenamiento del dispositivo está lleno o no admite escritura. Libere espacio y reintente; lo ya guardado está a salvo.',
  unexpected: (detail) => `Algo falló (${detail}).`,
  missingTitle: 'Aquí no hay nada',
  missingText: 'Se eliminó o está en otro dispositivo.',
  toProjects: 'Ir a Proyectos',
};
