// Spanish text for onboarding and the contact form.

export const ONBOARDING_TEXT = {
  onboarding: {
    title: 'A tu vera,\nen cada trayecto',
    walkTitle: 'Tú caminas',
    walkDetail: 'Tuvera sigue tu avance',
    askTitle: 'Te pregunta si estás bien',
    askDetail: 'Si te paras, te desvías o pierdes el GPS',
    callTitle: '¿Sin respuesta en 30 s?',
    callDetail: 'Tu móvil llama a tu contacto',
    callDetailTap:
      'Suena una alarma. En iPhone tienes que tocar la pantalla para llamar a tu contacto: si no puedes, no se llama a nadie.',
    privacy: 'Sin cuenta. Tus trayectos se quedan en este móvil.',
    step: 'Paso {{step}} de {{total}}',
    notNow: 'Ahora no',
    permission: {
      location: {
        title: 'Deja que Tuvera siga tu trayecto',
        message:
          'Con tu ubicación sabe si te paras o te desvías. Elige «Precisa» y «Mientras se usa la app».',
        action: 'Permitir la ubicación',
      },
      backgroundLocation: {
        title: 'También desde el bolsillo',
        message:
          'Elige «Siempre» para que los avisos sigan con la pantalla bloqueada. En segundo plano, Tuvera solo usa tu ubicación durante un trayecto.',
        action: 'Permitir siempre',
      },
      notifications: {
        title: 'Recibe los avisos con el móvil bloqueado',
        message: '«¿Estás bien?» llega como una notificación que puedes responder sin desbloquear.',
        action: 'Permitir las notificaciones',
      },
      phone: {
        title: 'Deja que tu móvil haga la llamada',
        message:
          'Si no respondes a un aviso, Tuvera llama a tu contacto sin que toques nada. Nunca llama al 112 por su cuenta.',
        action: 'Permitir las llamadas',
      },
    },
  },
  contact: {
    setupTitle: '¿A quién llamamos?',
    title: 'Contacto de emergencia',
    message: 'Recibirá una llamada normal desde tu móvil. No necesita la app.',
    name: 'Nombre',
    phone: 'Número de teléfono',
    relation: 'Relación',
    optional: 'opcional',
    defaultCountry: 'ES +34',
    phoneHint: '¿De fuera de España? Empieza por + y el prefijo del país.',
    save: 'Guardar contacto',
    skip: 'Omitir',
    add: 'Añadir',
    addContact: 'Añadir un contacto',
    call: 'Llamar',
    callName: 'Llamar a {{name}}',
    shortLabel: 'Contacto',
    genericName: 'tu contacto',
    delete: 'Eliminar contacto',
    deleteTitle: '¿Eliminar este contacto?',
    deleteMessage: 'Sin un contacto, no se llamará a nadie si no respondes.',
    error: {
      name: {
        empty: 'Escribe un nombre.',
        too_long: 'Usa 50 caracteres como máximo.',
      },
      relation: {
        too_long: 'Es demasiado largo. Basta con una o dos palabras.',
      },
      phone: {
        empty: 'Escribe un número de teléfono.',
        emergency_number:
          'El 112 no puede ser tu contacto: se marcaría sin tu confirmación. Usa el botón del 112.',
        short_code:
          'Los números cortos de servicio no pueden ser tu contacto. Escribe el número completo de una persona.',
        premium_rate:
          'Es un número de tarificación especial. Escribe el móvil o el fijo de una persona.',
        too_short: 'El número es demasiado corto.',
        too_long: 'El número es demasiado largo. Escribe un solo número.',
        invalid: 'El número no es válido. Revisa las cifras y el prefijo del país.',
      },
    },
  },
};
