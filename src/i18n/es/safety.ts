// Spanish text for check-ins, calls, 112 and notifications.

export const SAFETY_TEXT = {
  emergency: {
    call: 'Llamar al 112',
    cardTitle: 'Emergencias',
    cardDetail: 'Confirmas antes de marcar',
    title: '¿Llamar al 112?',
    message: 'Se abrirá el teléfono con el 112 marcado. Después pulsa el botón de llamar.',
    hold: 'Mantén pulsado para llamar',
    holdHint: 'Actívalo dos veces para llamar, o mantenlo pulsado un segundo y medio.',
    confirm: 'Confirma la llamada al 112',
    dialerFailed: 'No se ha abierto el teléfono. Marca el 112 desde la app de llamadas.',
    positionTitle: 'Tu posición, para leerla en voz alta',
    positionDetail: 'Margen de {{accuracy}} m · hace {{age}}',
  },
  checkIn: {
    title: '¿Estás bien?',
    confirmOk: 'Estoy bien',
    callContact: 'Llamar a mi contacto',
    seconds_one: 'segundo',
    seconds_other: 'segundos',
    secondsLeft_one: 'Queda {{count}} segundo',
    secondsLeft_other: 'Quedan {{count}} segundos',
    reason: {
      stationary: 'Llevas {{minutes}} minutos sin moverte',
      not_approaching: 'Llevas {{minutes}} minutos sin acercarte',
      no_gps: 'Se ha perdido la señal GPS',
    },
    timeout: {
      automatic: 'Si no respondes, llamaremos a {{name}}.',
      tap_required:
        'Si no respondes, sonará una alarma. Para llamar a {{name}} tendrás que tocar la pantalla.',
      unavailable: 'Si no respondes, sonará una alarma. El modo avión impide llamar a {{name}}.',
      waitingForCallEnd: 'Estás en una llamada. Esperaremos a que termine para llamar a {{name}}.',
      waitingWithoutCall: 'Estás en una llamada. Esperaremos a que termine.',
      noContact:
        'Si no respondes, no se llamará a nadie. Sonará una alarma y se abrirá el botón del 112.',
    },
  },
  escalation: {
    placedTitle: 'Llamada a {{name}} iniciada a las {{time}}',
    placedDetail: 'No podemos saber si han contestado.',
    dialerTitle: 'Teléfono abierto para llamar a {{name}} a las {{time}}',
    failedTitle: 'No se ha llamado a {{name}} a las {{time}}',
    noContactTitle: 'Sin respuesta a las {{time}}',
    noContactDetail: 'No se ha llamado a nadie porque no tienes contacto de emergencia.',
    emergencyTitle: 'Has elegido llamar al 112 a las {{time}}',
    emergencyDetail:
      'La llamada empieza al pulsar el botón de llamar del teléfono. Si el móvil está bloqueado, desbloquéalo o usa su botón de emergencia.',
    emergencyFailedTitle: 'No se ha llamado al 112',
    recording: 'Tu trayecto se sigue registrando.',
    callAgain: 'Volver a llamar',
  },
  call: {
    notPlaced: 'No se ha hecho la llamada. {{reason}}',
    failure: {
      tap_required: 'En iPhone, la llamada solo empieza si tocas la pantalla.',
      permission_denied: 'Tuvera no tiene permiso para hacer llamadas.',
      airplane_mode: 'El modo avión estaba activado.',
      system_error: 'El móvil no ha podido iniciar la llamada.',
    },
    result: {
      call_placed: 'Llamada iniciada',
      dialer_opened: 'Teléfono abierto',
      failed: 'No se llamó',
    },
  },
  notification: {
    walkInProgress: 'Trayecto en curso',
    pausedBody: 'Avisos en pausa · {{minutes}} min para reanudar',
    arrivalBody: 'Tu trayecto ha terminado y los avisos están desactivados.',
    stoppedTitle: 'Los avisos se han detenido',
    stoppedBody: 'El móvil ha cerrado Tuvera durante tu trayecto. Ábrela para continuar.',
    channel: {
      alarm: 'Avisos',
      warning: 'Advertencias',
      status: 'Estado del trayecto',
    },
  },
};
