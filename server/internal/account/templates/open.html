<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="refresh" content="0; url={{.}}">
<title>Sign in to Leadline</title>
</head>
<body style="margin:0;padding:48px 24px;font:17px/1.4 system-ui,sans-serif;text-align:center;color:#0e1f2a;background:#f2f5f7">
<h1>Sign in to Leadline</h1>
<p><a href="{{.}}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#0a6e8a;color:#fff;font-weight:600;text-decoration:none">Open Leadline</a></p>
<p style="color:#566873">Not on your phone? Type the six-digit code from the e-mail into the app.</p>
</body>
</html>
