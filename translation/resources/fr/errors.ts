export const errors = {
  unknown: 'Une erreur est survenue. Réessayez.',
  network: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
  invalid_response:
    'Ce réseau n’accède pas à Trenchlog. Il faut peut-être d’abord vous identifier sur le Wi-Fi.',
  file_missing: 'Le fichier n’est plus sur ce téléphone.',
  validation_failed:
    'Le serveur a refusé votre saisie. Vérifiez-la et réessayez.',
  not_found: 'Cet élément n’existe plus.',
  body_too_large: 'Cet envoi est trop volumineux.',
  rate_limited: 'Trop de tentatives. Attendez quelques minutes et réessayez.',
  internal_error:
    'Le serveur a rencontré un problème. Réessayez dans un instant.',
  service_unavailable:
    'Le serveur est indisponible. Réessayez dans un instant.',
  mail_unavailable:
    'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
  invalid_code:
    'Ce code est incorrect. Vérifiez le dernier e-mail et réessayez.',
  code_expired:
    'Ce code a expiré ou a été essayé trop souvent. Demandez-en un nouveau.',
  invalid_token: 'Votre session a expiré. Reconnectez-vous.',
  invalid_link: 'Ce lien a expiré. Réessayez.',
  not_a_member:
    'Vous n’êtes pas membre de ce projet. Demandez une invitation à son responsable.',
  role_not_allowed: 'Votre rôle dans ce projet ne le permet pas.',
  project_completed: 'Ce projet est terminé. Un responsable peut le rouvrir.',
  date_range_reversed: 'La date de fin précède la date de début.',
  invalid_delimiter:
    'Utilisez un seul caractère, comme # : / ou ~. Les guillemets, lettres et chiffres ne peuvent pas séparer des colonnes.',
  export_too_large:
    'Il y a trop de soudures pour un seul fichier. Réduisez la période.',
  last_manager:
    'Un projet a besoin d’un responsable. Nommez d’abord un autre membre qui ne supprime pas son compte.',
  already_a_member: 'Cette personne est déjà membre du projet.',
  invite_wrong_account:
    'Cette invitation est destinée à une autre adresse e-mail.',
  invite_already_accepted: 'Cette invitation a déjà été acceptée.',
  invite_revoked:
    'Cette invitation a été retirée. Demandez-en une nouvelle au responsable.',
  invite_expired:
    'Cette invitation a expiré. Demandez au responsable de la renvoyer.',
  invalid_successor:
    'Une équipe a changé entre-temps. Vérifiez vos successeurs et réessayez.',
  weld_already_invalid: 'Quelqu’un d’autre a déjà invalidé cette soudure.',
};
