import { counted } from '../../counted';
import type { Dictionary } from '../en';

const n = counted.es;

export const backup: Dictionary['backup'] = {
  title: 'Respaldo',
  invitation:
    'Inicie sesión para guardar una copia de sus proyectos y fotos en el servidor y restaurarlos en cualquier dispositivo.',
  signIn: 'Iniciar sesión',
  popupTitle: 'Código aceptado',
  popupText: 'Puede cerrar esta ventana y volver a Stemtally.',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Sus proyectos quedan en este dispositivo y sus respaldos en el servidor. Para volver a entrar necesitará conexión y un código nuevo.',
  now: 'Respaldar ahora',
  last: (time) => `Último respaldo: ${time}`,
  never: 'Aún no hay respaldos desde este dispositivo',
  allSent: 'Todo está respaldado.',
  nothingToSend: 'No hay proyectos en este dispositivo.',
  projectsToSend: (count) => `${n(count, 'proyecto', 'proyectos')} por respaldar`,
  states: {
    local: 'Sin respaldo',
    dirty: 'Cambios sin respaldar',
    backedUp: 'Respaldado',
  },
  photosToSend: (count) => `${n(count, 'foto', 'fotos')} sin respaldo`,
  steps: {
    connecting: 'Conectando con el servidor…',
    project: (name) => `Enviando «${name}»…`,
    photo: (number, total) => `Enviando foto ${number} de ${total}…`,
  },
  finished: 'Respaldo terminado',
  needsAttention: 'El respaldo requiere su atención en Ajustes',
  willResume: (cause) =>
    `${cause} El respaldo se reanudará solo mientras la aplicación esté abierta.`,
  projectRefused: (name, cause) => `No se respaldó «${name}». ${cause}`,
  photosFailed: (count) =>
    `Falló el envío de ${n(count, 'foto', 'fotos')}. El próximo respaldo lo reintentará.`,
  conflict: {
    explanation: (time, trees) =>
      `Esa versión (${time}, ${trees}) puede tener trabajo de otro dispositivo. Restáurela como copia para comparar las dos. Si respalda encima, la suya pasa a ser la última y esa se conserva para siempre en el servidor. No se combina nada.`,
    copy: 'Restaurarla como copia',
    onTop: 'Respaldar encima',
  },
  restore: 'Restaurar',
  restoring: {
    signIn: 'No ha iniciado sesión',
    emptyTitle: 'Aún no hay respaldos',
    emptyText:
      'En el dispositivo que tiene los proyectos, inicie sesión con esta dirección y toque Respaldar ahora.',
    choose: 'Elija la versión que quiere traer a este dispositivo.',
    latest: 'Última',
    passedOver: 'Apartada',
    photos: (count) => n(count, 'foto', 'fotos'),
    earlier: (count) => `Ver ${n(count, 'versión anterior', 'versiones anteriores')}`,
    usage: (used, quota) => `${used} MB de ${quota} MB en uso en el servidor`,
    replaceTitle: (name) => `¿Reemplazar «${name}» en este dispositivo?`,
    onDevice: (trees, time) => `En este dispositivo: ${trees}, editado el ${time}`,
    inBackup: (trees, time) => `En el respaldo: ${trees}, enviado el ${time}`,
    nothingUnsent: 'El proyecto no ha cambiado aquí desde su último respaldo.',
    losesWork:
      'Este dispositivo tiene trabajo sin respaldar. Al reemplazar se pierde para siempre.',
    downloading: (name) => `Descargando «${name}»…`,
    done: 'Proyecto restaurado',
    withoutPictures: (count) =>
      `${n(count, 'foto nunca llegó', 'fotos nunca llegaron')} al servidor. Todo lo demás está aquí.`,
  },
  server: 'Servidor de respaldo',
  noServer: 'Sin definir',
  address: {
    label: 'Dirección del servidor',
    hint: 'Pídala a quien administra el servidor de Stemtally en su organización.',
    signsOut: 'Al cambiar de servidor se cierra la sesión. Sus respaldos quedan en el anterior.',
    reset: 'Usar el servidor predeterminado',
    malformed: 'Escriba una dirección como backup.example.org.',
    insecure: 'Use una dirección https://, para que nadie pueda leer sus datos en el camino.',
    silent: 'Ningún servidor de Stemtally responde a esta aplicación en esa dirección.',
  },
  deletion: {
    row: 'Eliminar mi cuenta y mis datos en la nube',
    working: 'Eliminando la cuenta…',
    title: '¿Eliminar su cuenta?',
    message: (email) =>
      `La cuenta ${email} y todos sus respaldos y fotos se eliminan del servidor, para todos los que la comparten. No se puede deshacer.`,
    confirm: 'Eliminar cuenta',
    wipe: 'Borrar también los proyectos de este dispositivo',
    wipeHint: 'Si no lo marca, quedan aquí.',
    wipeTitle: '¿Borrar también este dispositivo?',
    wipeMessage: (count, trees) =>
      `Esto elimina ${n(count, 'proyecto', 'proyectos')} con ${trees}, todas las fotos, sus especies propias y los mapas guardados. No quedará ningún respaldo para restaurar.`,
    confirmWipe: 'Eliminar todo',
    done: {
      account: 'Cuenta eliminada',
      everything: 'Cuenta y proyectos eliminados',
    },
  },
  errors: {
    offline: 'Sin conexión.',
    unreachable: 'Sin conexión con el servidor.',
    signedOut: 'Su sesión venció. Vuelva a iniciar sesión.',
    accountDeleted:
      'Esta cuenta y sus respaldos fueron eliminados. Los proyectos de este dispositivo están intactos.',
    notFound: 'Ese respaldo ya no está en el servidor.',
    newerFormat:
      'Esta aplicación usa un formato más reciente que el que lee el servidor. Pida a quien lo administra que lo actualice.',
    conflict: 'El servidor tiene una versión en la que esta no se basa.',
    tooLarge:
      'Supera el tamaño que acepta el servidor. Exporte un archivo de proyecto para guardar una copia.',
    tooMany: 'El servidor está ocupado.',
    fault: 'El servidor tuvo un problema.',
    quota: 'El espacio de su cuenta en el servidor está lleno. Pida más a quien lo administra.',
    invalid: (detail) => `El servidor no lo aceptó (${detail}).`,
    popupBlocked:
      'El navegador bloqueó la ventana de acceso. Permita las ventanas emergentes de este sitio y reintente.',
  },
};
