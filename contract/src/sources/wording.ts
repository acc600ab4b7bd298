import { inBothLanguages } from '../language';

export const sourcesWording = inBothLanguages(
  {
    errors: {
      export_empty: 'This file is empty. Export it again from your booking system.',
      export_too_many_rows: 'This has more than {{limit, number}} rows. Export a shorter range of dates.',
      export_too_many_columns: 'This has more than {{limit, number}} columns. Export fewer of them.',
      export_too_many_parts:
        'This JSON has more than {{limit, number}} objects and lists. Export less at a time.',
      export_too_complex: 'This file takes too much to read. Save just its table as “CSV UTF-8”.',
      export_workbook_too_large: 'This workbook unpacks to over {{limit}} MB. Save the sheet as “CSV UTF-8”.',
      export_not_utf8:
        "This file's text isn't UTF-8. Open it in your spreadsheet and save it as “CSV UTF-8” or .xlsx.",
      export_old_workbook:
        'This is an old .xls workbook, or one with a password. Save it as .xlsx with no password, or as “CSV UTF-8”.',
      export_wrong_format: 'This is a {{format}} file. Export the report as CSV or Excel (.xlsx).',
      export_web_page:
        'This is a web page (HTML or XML), such as a sign-in page. Sign in and export the report as CSV or .xlsx. If it opens in your spreadsheet, save it as .xlsx.',
      export_broken_workbook:
        'This workbook is damaged or incomplete. Export it again, or save it as “CSV UTF-8”.',
      export_broken_json: 'This JSON is not valid or was cut short. Export it again.',
      export_json_without_rows:
        'This JSON holds no list of rows. It may be an error message from the booking system.',
      export_broken_quotes:
        'Row {{row}} has a quotation mark that is out of place or never closed. Export the file again.',
      export_unreadable_rows:
        'No row could be read, starting with row {{row}} (“{{value}}”). Check the columns chosen in the preview.',
      push_needs_sale_ids: 'Every pushed sale needs a sale id, and row {{row}} has none.',
      source_without_location: 'This source has no open location. Add or restore one first.',
      source_not_pulled: 'This source has no address to pull from.',
      push_token_invalid: "This isn't the source's push token. Make a new one on the source's screen.",
      pull_url_holds_password: 'Put the password in a secret header, where it is stored encrypted.',
      nothing_held: 'No pushed file is waiting.',
      pull_url_invalid: 'Enter a full address, like https://api.example.com/members.',
      pull_url_needs_location: '{studioId} works only in a source for one location.',
      header_name_invalid: 'Use letters, digits and hyphens, like Api-Key.',
      header_value_invalid: 'Use plain letters, digits and punctuation, on one line.',
      header_value_needed: 'Enter the value. A saved one is never sent to a new host.',
      pull_no_studio_id: 'The address uses {studioId}, but this location has no source studio id.',
      pull_secrets_lost:
        "The secret headers can't be read since the server's secret changed. Enter them again.",
      pull_insecure:
        'The address must use HTTPS, unless the operator lists its host in SOURCE_ALLOWED_HOSTS.',
      pull_private_address:
        'The address leads to a private network. The operator can list its host in SOURCE_ALLOWED_HOSTS.',
      pull_unreachable: "The booking system couldn't be reached. Check the address.",
      pull_bad_certificate: "The booking system's security certificate isn't valid.",
      pull_timeout: 'The booking system took too long to answer.',
      pull_too_large: 'The booking system sent more than {{limit}} MB.',
      pull_unauthorized: 'The booking system refused the key (HTTP {{status}}). Check the secret headers.',
      pull_refused: 'The booking system answered with an error (HTTP {{status}}).',
      pull_busy: 'The booking system asked us to wait. The sync goes on when it allows.',
      pull_too_many_pages:
        'The booking system sent more than {{limit, number}} pages. Ask for larger pages in the address.',
      pull_paging_stuck: "The next page couldn't be reached. Check the paging settings.",
      ask_identity: 'This file has no id, email or name column, so its people can’t be told apart.',
      ask_date_column: 'Which column holds the date?',
      ask_amount_column: 'Which column holds the amount?',
      ask_studio_column: 'Which column says what studio each row belongs to?',
      ask_lost_column:
        'Earlier files had a “{{column}}” column and this one doesn’t. Which column takes its place?',
      ask_date_order: 'In a date like {{value}} (“{{column}}”), does the day or the month come first?',
      ask_decimal_mark: 'In an amount like {{value}} (“{{column}}”), is the decimal mark a point or a comma?',
      ask_status: 'What does the status “{{value}}” mean?',
      ask_studio: 'No value under “{{column}}” names your location. Is “{{value}}” yours?',
      ask_empty_list: 'This members list is empty.',
      ask_older_list: 'This members list looks older than the last one.',
      ask_many_cancelled:
        'This would cancel {{cancelled, number}} of the {{members, number}} members at {{location}}.',
      ask_unmatched_visits:
        'Most of these visits match no member: {{unmatched, number}} of {{visits, number}}.',
      ask_lowers_closed_month:
        'This lowers a closed month at {{location}}: the sales of {{month}} go from {{before}} to {{after}}.',
      ask_overlapping_source:
        '“{{source}}” already has sales on these days. The two would be added together.',
    },
    audit: {
      source: {
        created: 'added a data source',
        updated: 'changed a data source',
        removed: 'removed a data source',
        imported: 'imported studio data',
        token_issued: "made a data source's push token",
        token_revoked: "revoked a data source's push token",
      },
    },
  },
  {
    errors: {
      export_empty: 'El archivo está vacío. Expórtalo de nuevo desde tu sistema de reservas.',
      export_too_many_rows: 'Tiene más de {{limit, number}} filas. Exporta un periodo más corto.',
      export_too_many_columns: 'Tiene más de {{limit, number}} columnas. Exporta menos.',
      export_too_many_parts:
        'Este JSON tiene más de {{limit, number}} objetos y listas. Exporta menos cada vez.',
      export_too_complex: 'Este archivo cuesta demasiado de leer. Guarda solo su tabla como «CSV UTF-8».',
      export_workbook_too_large:
        'El libro ocupa más de {{limit}} MB descomprimido. Guarda la hoja como «CSV UTF-8».',
      export_not_utf8:
        'El texto del archivo no es UTF-8. Ábrelo en tu hoja de cálculo y guárdalo como «CSV UTF-8» o .xlsx.',
      export_old_workbook:
        'Es un libro .xls antiguo o con contraseña. Guárdalo como .xlsx sin contraseña o como «CSV UTF-8».',
      export_wrong_format: 'Es un archivo {{format}}. Exporta el informe como CSV o Excel (.xlsx).',
      export_web_page:
        'Es una página web (HTML o XML), como la de inicio de sesión. Inicia sesión y exporta el informe como CSV o .xlsx. Si se abre en tu hoja de cálculo, guárdalo como .xlsx.',
      export_broken_workbook:
        'El libro está dañado o incompleto. Expórtalo de nuevo o guárdalo como «CSV UTF-8».',
      export_broken_json: 'El JSON no es válido o está cortado. Expórtalo de nuevo.',
      export_json_without_rows:
        'El JSON no contiene ninguna lista de filas. Puede ser un mensaje de error del sistema de reservas.',
      export_broken_quotes:
        'La fila {{row}} tiene unas comillas fuera de lugar o sin cerrar. Exporta el archivo de nuevo.',
      export_unreadable_rows:
        'No se pudo leer ninguna fila, empezando por la {{row}} («{{value}}»). Revisa las columnas elegidas en la vista previa.',
      push_needs_sale_ids: 'Cada venta enviada necesita un id de venta, y la fila {{row}} no lo tiene.',
      source_without_location: 'Esta fuente no tiene ningún centro abierto. Añade o restaura uno primero.',
      source_not_pulled: 'Esta fuente no tiene una dirección que consultar.',
      push_token_invalid:
        'Este no es el token de envío de la fuente. Crea uno nuevo en la pantalla de la fuente.',
      pull_url_holds_password: 'Pon la contraseña en una cabecera secreta, donde se guarda cifrada.',
      nothing_held: 'No hay ningún archivo enviado en espera.',
      pull_url_invalid: 'Escribe una dirección completa, como https://api.example.com/members.',
      pull_url_needs_location: '{studioId} solo funciona en una fuente de un solo centro.',
      header_name_invalid: 'Usa letras, cifras y guiones, como Api-Key.',
      header_value_invalid: 'Usa letras sin acentos, cifras y signos, en una sola línea.',
      header_value_needed: 'Escribe el valor. Uno guardado nunca se envía a otro servidor.',
      pull_no_studio_id: 'La dirección usa {studioId}, pero este centro no tiene id de estudio.',
      pull_secrets_lost:
        'Las cabeceras secretas no se pueden leer porque cambió el secreto del servidor. Escríbelas de nuevo.',
      pull_insecure:
        'La dirección debe usar HTTPS, salvo que el operador incluya su servidor en SOURCE_ALLOWED_HOSTS.',
      pull_private_address:
        'La dirección lleva a una red privada. El operador puede incluir su servidor en SOURCE_ALLOWED_HOSTS.',
      pull_unreachable: 'No se pudo conectar con el sistema de reservas. Revisa la dirección.',
      pull_bad_certificate: 'El certificado de seguridad del sistema de reservas no es válido.',
      pull_timeout: 'El sistema de reservas tardó demasiado en responder.',
      pull_too_large: 'El sistema de reservas envió más de {{limit}} MB.',
      pull_unauthorized:
        'El sistema de reservas rechazó la clave (HTTP {{status}}). Revisa las cabeceras secretas.',
      pull_refused: 'El sistema de reservas respondió con un error (HTTP {{status}}).',
      pull_busy: 'El sistema de reservas pidió esperar. La sincronización seguirá cuando lo permita.',
      pull_too_many_pages:
        'El sistema de reservas envió más de {{limit, number}} páginas. Pide páginas más grandes en la dirección.',
      pull_paging_stuck: 'No se pudo llegar a la página siguiente. Revisa los ajustes de paginación.',
      ask_identity:
        'El archivo no tiene columna de id, correo ni nombre, así que no se puede saber quién es quién.',
      ask_date_column: '¿Qué columna contiene la fecha?',
      ask_amount_column: '¿Qué columna contiene el importe?',
      ask_studio_column: '¿Qué columna indica el centro de cada fila?',
      ask_lost_column:
        'Los archivos anteriores tenían la columna «{{column}}» y este no. ¿Qué columna la sustituye?',
      ask_date_order: 'En una fecha como {{value}} («{{column}}»), ¿va primero el día o el mes?',
      ask_decimal_mark:
        'En un importe como {{value}} («{{column}}»), ¿el separador decimal es el punto o la coma?',
      ask_status: '¿Qué significa el estado «{{value}}»?',
      ask_studio: 'Ningún valor de «{{column}}» nombra tu centro. ¿«{{value}}» es tuyo?',
      ask_empty_list: 'Esta lista de socios está vacía.',
      ask_older_list: 'Esta lista de socios parece más antigua que la anterior.',
      ask_many_cancelled:
        'Se daría de baja a {{cancelled, number}} de los {{members, number}} socios de {{location}}.',
      ask_unmatched_visits:
        'La mayoría de estas visitas no corresponde a ningún socio: {{unmatched, number}} de {{visits, number}}.',
      ask_lowers_closed_month:
        'Esto reduce un mes cerrado en {{location}}: las ventas de {{month}} pasan de {{before}} a {{after}}.',
      ask_overlapping_source: '«{{source}}» ya tiene ventas en estos días. Se sumarían las dos.',
    },
    audit: {
      source: {
        created: 'añadió una fuente de datos',
        updated: 'cambió una fuente de datos',
        removed: 'eliminó una fuente de datos',
        imported: 'importó datos del estudio',
        token_issued: 'creó el token de envío de una fuente',
        token_revoked: 'revocó el token de envío de una fuente',
      },
    },
  },
);
