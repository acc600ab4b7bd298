import { inBothLanguages } from '../language';

export const systemWording = inBothLanguages(
  {
    errors: { mail_failed: "The mail server didn't take it: {{reason}}" },
    audit: { system: { mail_tested: 'sent a test email', jobs_retried: 'ran failing jobs again' } },
    mail: {
      test: {
        subject: 'Bellwether can send email',
        text: 'You asked for this test. Invites, password resets and notifications travel the same way.\n\n{{link}}',
      },
    },
  },
  {
    errors: { mail_failed: 'El servidor de correo no lo aceptó: {{reason}}' },
    audit: {
      system: { mail_tested: 'envió un correo de prueba', jobs_retried: 'reintentó procesos fallidos' },
    },
    mail: {
      test: {
        subject: 'Bellwether puede enviar correo',
        text: 'Has pedido esta prueba. Las invitaciones, los cambios de contraseña y los avisos viajan igual.\n\n{{link}}',
      },
    },
  },
);
