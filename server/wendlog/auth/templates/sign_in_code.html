<!doctype html>
<html lang="en-GB">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Wendlog sign-in code</title>
  </head>
  <body style="font-family: system-ui, sans-serif; font-size: 16px; line-height: 1.5">
    <div style="max-width: 420px; margin: 0 auto; padding: 24px">
      <h1 style="font-size: 22px">Your Wendlog sign-in code</h1>
      <p style="font-size: 36px; font-weight: 700; letter-spacing: 6px; margin: 16px 0">
        {{ code }}
      </p>
      <p>Enter it in the app within {{ lifetime_minutes }} minutes. It works once.</p>
      <p style="font-size: 14px">
        Keep the code to yourself: anyone who has it can open your logbook. If you didn't ask for
        it, you can ignore this e-mail.
      </p>
    </div>
  </body>
</html>
