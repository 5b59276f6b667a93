<!doctype html>
<title>Blank page, from which tests prepare the storage of this origin</title>
<link rel="icon" href="data:," />
