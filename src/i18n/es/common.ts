// Spanish text for shared words, storage messages and Home.

export const COMMON_TEXT = {
  common: {
    appName: 'Tuvera',
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    continue: 'Continuar',
    delete: 'Eliminar',
    dismiss: 'Cerrar aviso',
    save: 'Guardar',
    retry: 'Reintentar',
    loading: 'Cargando…',
    allow: 'Permitir',
    openSettings: 'Abrir ajustes',
    noPosition: 'Sin posición',
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'Lo que has escrito no se ha guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  storage: {
    saveFailed: 'No se ha podido guardar. Libera espacio en el móvil e inténtalo de nuevo.',
    deleteFailed: 'No se ha podido eliminar. Inténtalo de nuevo.',
    writeFailure:
      'El móvil no está guardando los datos. Los avisos y las llamadas siguen funcionando.',
    readFailedTitle: 'No se han podido abrir tus datos',
    readFailedMessage: 'No se ha borrado nada. Inténtalo de nuevo o reinicia el móvil.',
    readProblem: {
      corrupt: 'Un dato guardado estaba dañado y se ha apartado. El resto está intacto.',
      newer_version: 'Hay datos de una versión más nueva de Tuvera. Actualiza la app para verlos.',
    },
  },
  crash: {
    title: 'Algo ha fallado',
    message:
      'No se ha podido mostrar esta pantalla. Si tienes un trayecto en curso, los avisos continúan.',
  },
  home: {
    settings: 'Ajustes',
    gps: {
      good: 'GPS bueno',
      weak: 'GPS débil',
      off: 'Sin GPS',
    },
    takeMeTo: 'Llévame a…',
    takeMeToDetail: 'Ve a un lugar',
    start: 'Empezar',
    startDetail: 'Camina o corre',
    routesDetail: 'Repite un trayecto',
    cameraDetail: 'Foto o vídeo',
    walkHome: 'Ir a casa',
    homeDistance: 'A {{distance}}',
  },
};
