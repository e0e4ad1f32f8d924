// Spanish text for Settings and its pages.

export const SETTINGS_TEXT = {
  settings: {
    sensitivity: 'Sensibilidad de los avisos',
    standard: 'Estándar',
    relaxed: 'Relajada',
    sensitivityDetail:
      'Pregunta tras {{stationaryMinutes}} min quieta o {{progressMinutes}} min sin acercarte.',
    language: 'Idioma',
    es: 'Español',
    en: 'English',
    practiceDetail: 'No se llama a nadie',
    historyDetail: 'Llamadas a tu contacto y al 112',
    galleryDetail: 'Tus fotos y vídeos',
    privacyDetail: 'Lo que se queda en este móvil',
    duringWalk: 'Termina antes tu trayecto.',
  },
  setup: {
    title: 'Ajustes del móvil',
    ready: 'Listo para la pantalla bloqueada',
    problems_one: '{{count}} ajuste pendiente',
    problems_other: '{{count}} ajustes pendientes',
    moreProblems_one: '{{count}} ajuste más afecta a los avisos',
    moreProblems_other: '{{count}} ajustes más afectan a los avisos',
    review: 'Revisar',
    itemReady: 'Listo',
    manufacturerAdvice:
      'Algunos móviles (Samsung, Xiaomi, Huawei, OnePlus) también cierran apps para ahorrar batería. En los ajustes de Tuvera, deja la batería sin restricciones y permite el inicio automático. Si tienes dos SIM, elige una predeterminada para las llamadas.',
    iphoneAdvice:
      'En iPhone, para llamar siempre tienes que tocar la pantalla. Mantén el volumen alto, el modo avión desactivado y las notificaciones urgentes activadas, y no cierres Tuvera durante un trayecto.',
    item: {
      location: {
        title: 'Acceso a la ubicación',
        warning: 'Los trayectos necesitan acceso a tu ubicación',
        detail: 'Sigue tu trayecto',
      },
      preciseLocation: {
        title: 'Ubicación precisa',
        warning: 'Los trayectos necesitan la ubicación precisa, no la aproximada',
        detail: 'Detecta si te paras',
      },
      locationServices: {
        title: 'Ubicación activada',
        warning: 'La ubicación del móvil está desactivada',
        detail: 'El GPS está disponible',
      },
      contact: {
        title: 'Contacto de emergencia',
        warning: 'No tienes contacto de emergencia',
        detail: 'Alguien a quien llamar',
      },
      airplaneMode: {
        title: 'Modo avión desactivado',
        warning: 'El modo avión está activado y no se puede llamar',
        detail: 'Se pueden hacer llamadas',
      },
      phone: {
        title: 'Llamadas',
        warning: 'Tuvera no puede llamar a tu contacto sin que toques la pantalla',
        detail: 'Llama a tu contacto sin que toques nada',
      },
      notifications: {
        title: 'Notificaciones',
        warning: 'Sin notificaciones, no verás los avisos con la pantalla bloqueada',
        detail: 'Los avisos se ven con el móvil bloqueado',
      },
      backgroundLocation: {
        title: 'Ubicación «Siempre»',
        warning: 'Los avisos pueden detenerse con la pantalla bloqueada',
        detail: 'Sigue funcionando en el bolsillo',
      },
      batterySaver: {
        title: 'Ahorro de batería desactivado',
        warning: 'El ahorro de batería puede apagar el GPS con la pantalla bloqueada',
        detail: 'El GPS sigue activo al bloquear',
      },
      fullScreenAlerts: {
        title: 'Alertas a pantalla completa',
        warning: 'Los avisos no pueden ocupar la pantalla bloqueada',
        detail: 'Los avisos encienden la pantalla',
      },
      batteryOptimization: {
        title: 'Sin restricciones de batería',
        warning: 'Las restricciones de batería pueden detener los avisos',
        detail: 'Tuvera sigue en marcha',
      },
    },
  },
  practice: {
    title: 'Practicar un aviso',
    badge: 'Práctica: no se llama a nadie',
    message: 'Mira y escucha el aviso real. Suena fuerte, no llama a nadie y no registra nada.',
    start: 'Empezar la práctica',
    result: {
      ok: 'Eso es. En un trayecto real seguirías tu camino.',
      contact: 'En un trayecto real, ese botón llama a tu contacto.',
      timeout: 'Se ha acabado el tiempo. No se ha llamado a nadie porque era una práctica.',
    },
    testCallTitle: 'Llamada de prueba',
    testCallMessage: 'Una llamada real, para comprobar que funciona. Avísale antes.',
    briefingTitle: 'Qué decirle a tu contacto',
    briefing: {
      meaning:
        'Si te llamo y no digo nada, puede que no haya respondido a un aviso durante mi trayecto.',
      listen: 'Escucha un momento y luego devuélveme la llamada.',
      act: 'Si no contesto o algo suena mal, llama al 112.',
    },
  },
  history: {
    title: 'Historial de incidentes',
    emptyTitle: 'No hay incidentes',
    emptyMessage: 'Aquí aparecerán las llamadas a tu contacto y al 112.',
    type: {
      panic_112: 'Llamada al 112',
      contact_call: 'Llamada a tu contacto',
    },
  },
  privacy: {
    title: 'Privacidad y datos',
    localTitle: 'Se queda en este móvil',
    localDetail:
      'Tu contacto, trayectos, rutas, fotos, vídeos e historial. Sin cuenta, sin analíticas y sin copia en la nube.',
    mapTitle: 'Se envía a Google Maps',
    mapDetail: 'Las peticiones de la zona del mapa que estás viendo.',
    searchTitle: 'Se envía al servidor de búsqueda',
    searchDetail: 'El texto que buscas, con tu zona aproximada.',
    server: 'Servidor de búsqueda',
    serverHint: 'Un servidor Nominatim. Déjalo vacío para usar el predeterminado.',
    saveServer: 'Guardar servidor',
    serverSaved: 'Servidor de búsqueda guardado',
    serverError: {
      not_https: 'La dirección debe empezar por https://',
      invalid: 'No es una dirección web. Ejemplo: https://search.example.org',
    },
    deleteAll: 'Eliminar todos mis datos',
    deleteTitle: '¿Eliminar todos tus datos?',
    deleteMessage:
      'Se borrarán de este móvil tu contacto, rutas, fotos, vídeos, historial y ajustes. No se puede deshacer.',
    deleteConfirm: 'Eliminar todo',
  },
};
