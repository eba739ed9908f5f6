<!doctype html>
<title>Pictures of Foreword's charts</title>
<script type="module" src="./main.ts"></script>
