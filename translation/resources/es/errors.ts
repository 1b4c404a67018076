export const errors = {
  unknown: 'Algo ha salido mal. Inténtelo de nuevo.',
  network:
    'No se puede contactar con el servidor. Compruebe la conexión e inténtelo de nuevo.',
  timeout: 'El servidor ha tardado demasiado en responder. Inténtelo de nuevo.',
  invalid_response:
    'Esta red no llega a Trenchlog. Quizá deba identificarse antes en la wifi.',
  file_missing: 'El archivo ya no está en este teléfono.',
  validation_failed:
    'El servidor no ha aceptado los datos. Revíselos e inténtelo de nuevo.',
  not_found: 'Este elemento ya no existe.',
  body_too_large: 'Es demasiado grande para enviarlo.',
  rate_limited:
    'Demasiados intentos. Espere unos minutos e inténtelo de nuevo.',
  internal_error:
    'El servidor ha tenido un problema. Inténtelo de nuevo en un momento.',
  service_unavailable:
    'El servidor no está disponible ahora. Inténtelo de nuevo en un momento.',
  mail_unavailable:
    'No se ha podido enviar el correo. Compruebe la dirección e inténtelo de nuevo.',
  invalid_code:
    'El código es incorrecto. Mire el correo más reciente e inténtelo de nuevo.',
  code_expired:
    'El código ha caducado o se ha probado demasiadas veces. Pida uno nuevo.',
  invalid_token: 'Su sesión ha caducado. Vuelva a iniciar sesión.',
  invalid_link: 'Este enlace ha caducado. Inténtelo de nuevo.',
  not_a_member:
    'No es miembro de este proyecto. Pida una invitación a su responsable.',
  role_not_allowed: 'Su rol en este proyecto no lo permite.',
  project_completed:
    'Este proyecto está finalizado. Un responsable puede reabrirlo.',
  date_range_reversed: 'La fecha final es anterior a la inicial.',
  invalid_delimiter:
    'Use un solo carácter, como # : / o ~. Las comillas, las letras y los dígitos no pueden separar columnas.',
  export_too_large:
    'Son demasiadas soldaduras para un archivo. Acote las fechas.',
  last_manager:
    'Un proyecto necesita un responsable. Nombre antes a otro miembro que no vaya a borrar su cuenta.',
  already_a_member: 'Esta persona ya es miembro del proyecto.',
  invite_wrong_account: 'Esta invitación es para otra dirección de correo.',
  invite_already_accepted: 'Esta invitación ya se ha aceptado.',
  invite_revoked: 'Esta invitación se ha retirado. Pida otra al responsable.',
  invite_expired:
    'Esta invitación ha caducado. Pida al responsable que la reenvíe.',
  invalid_successor:
    'Un equipo ha cambiado entretanto. Revise los sucesores e inténtelo de nuevo.',
  weld_already_invalid: 'Otra persona ya ha anulado esta soldadura.',
};
