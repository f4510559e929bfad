import { z } from 'zod';

const LOCAL_HOSTS = ['localhost', '127.0.0.1', '10.0.2.2'];

/** A server's origin, from its name or any link to it. Plain HTTP is for a development build on the same machine. */
export const serverAddressSchema = z.string().transform((typed, context) => {
  const [, scheme = 'https', host, port = ''] =
    /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*)(:\d{1,5})?(?:[/?#].*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) context.addIssue(/* i18n */ 'Server address must look like records.example.org.');
  else if (scheme === 'http' && !LOCAL_HOSTS.includes(host))
    context.addIssue(/* i18n */ 'Server address must use https.');
  return `${scheme}://${host}${port}`;
});
